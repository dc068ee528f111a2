import type { LinkingService } from '../src/services/LinkingService';

export class FakeLinkingService implements LinkingService {
  readonly openedUrls: string[] = [];
  hasHandler = true;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandler) throw new Error('No activity found to handle the URL');
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.openedUrls.push('app-settings:');
  }
}
