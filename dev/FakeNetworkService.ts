import { Emitter } from '../src/domain/Emitter';
import type { NetworkService } from '../src/services/NetworkService';

export class FakeNetworkService implements NetworkService {
  private isConnected = true;
  private readonly connectivityEvents = new Emitter<boolean>();

  readonly subscribeToConnectivity = this.connectivityEvents.subscribe;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.connectivityEvents.emit(isOnline);
  }
}
