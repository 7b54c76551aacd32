import type { BrowserService } from '../../src/services/BrowserService';
import type { Unsubscribe } from '../../src/services/types';
import { HandlerSet } from './HandlerSet';

/** A browser whose pages are dismissed at once. */
export class FakeBrowserService implements BrowserService {
  readonly openedUrls: string[] = [];
  /** The app link that launches the app. The first subscriber receives it. */
  launchUrl: string | undefined;
  private readonly linkHandlers = new HandlerSet<string>();

  async openPage(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openExternalApp(url: string): Promise<void> {
    return this.openPage(url);
  }

  openAuthorization(url: string): Promise<void> {
    return this.openPage(url);
  }

  onAppLink(handler: (url: string) => void): Unsubscribe {
    if (this.launchUrl) {
      handler(this.launchUrl);
      this.launchUrl = undefined;
    }
    return this.linkHandlers.subscribe(handler);
  }

  emitAppLink(url: string): void {
    this.linkHandlers.emit(url);
  }
}
