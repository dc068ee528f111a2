import { Emitter } from '../src/domain/Emitter';
import type { AppStatus } from '../src/domain/lockState';
import type { AppLifecycleService } from '../src/services/AppLifecycleService';

export class FakeAppLifecycleService implements AppLifecycleService {
  private status: AppStatus = 'active';
  private readonly statusEvents = new Emitter<AppStatus>();
  private backListeners: (() => void)[] = [];

  readonly subscribeToStatus = this.statusEvents.subscribe;

  getStatus(): AppStatus {
    return this.status;
  }

  interceptBackButton(listener: () => void): () => void {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter((other) => other !== listener);
    };
  }

  setStatus(status: AppStatus): void {
    this.status = status;
    this.statusEvents.emit(status);
  }

  /** Returns false when nothing intercepts the button, so that the navigator would handle it. */
  pressBackButton(): boolean {
    const listener = this.backListeners.at(-1);
    listener?.();
    return listener !== undefined;
  }
}
