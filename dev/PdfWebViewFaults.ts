import { Emitter } from '../src/domain/Emitter';
import type { PdfEvent } from '../src/domain/pdfMessages';

/** Makes a stand-in for the WebView crash, or pause in the middle of a file. */
export class PdfWebViewFaults {
  readonly crashEvents = new Emitter();
  private heldDeliveries: (() => void)[] | null = null;

  crashProcess(): void {
    this.crashEvents.emit();
  }

  /** While paused, the app receives nothing after the progress of the first half of the pages. */
  setPaused(isPaused: boolean): void {
    const deliveries = this.heldDeliveries ?? [];
    this.heldDeliveries = isPaused ? deliveries : null;
    if (!isPaused) deliveries.forEach((deliver) => deliver());
  }

  deliverMessage(message: string, onMessage: (message: string) => void): void {
    const event = JSON.parse(message) as PdfEvent;
    const isInFirstHalf =
      event.type === 'ready' || (event.type === 'pageChanged' && event.pageIndex < event.pageCount / 2);
    if (this.heldDeliveries === null || isInFirstHalf) onMessage(message);
    else this.heldDeliveries.push(() => onMessage(message));
  }
}
