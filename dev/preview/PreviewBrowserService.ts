import type { BrowserService } from '../../src/services/BrowserService';
import type { Unsubscribe } from '../../src/services/types';
import { HandlerSet } from '../fakes/HandlerSet';

/** Shows the bank's page in a frame, which posts its return link as a message. */
export class PreviewBrowserService implements BrowserService {
  private readonly appLinkHandlers = new HandlerSet<string>();

  /** The first subscriber receives `launchUrl`, as after a cold start from a link. */
  constructor(private launchUrl: string | null) {}

  async openPage(url: string): Promise<void> {
    window.open(url);
  }

  openExternalApp(url: string): Promise<void> {
    return this.openPage(url);
  }

  openAuthorization(url: string): Promise<void> {
    const overlay = Object.assign(document.createElement('div'), {
      className: 'browser',
    });
    const dismissButton = Object.assign(document.createElement('button'), {
      textContent: 'Dismiss browser',
    });
    const frame = Object.assign(document.createElement('iframe'), {
      src: url,
      title: 'In-app browser',
    });
    overlay.append(dismissButton, frame);
    document.body.append(overlay);

    return new Promise((resolve) => {
      const handleMessage = (
        event: MessageEvent<{ returnUrl: string }>
      ): void => {
        if (event.source === frame.contentWindow) {
          closeBrowser();
          this.appLinkHandlers.emit(event.data.returnUrl);
        }
      };

      function closeBrowser(): void {
        window.removeEventListener('message', handleMessage);
        overlay.remove();
        resolve();
      }

      window.addEventListener('message', handleMessage);
      dismissButton.addEventListener('click', closeBrowser);
    });
  }

  onAppLink(handler: (url: string) => void): Unsubscribe {
    if (this.launchUrl) {
      handler(this.launchUrl);
      this.launchUrl = null;
    }
    return this.appLinkHandlers.subscribe(handler);
  }
}
