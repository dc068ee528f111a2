import type { ClipboardService } from '../src/services/ClipboardService';

export class FakeClipboardService implements ClipboardService {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}
