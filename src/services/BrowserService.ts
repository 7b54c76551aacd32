import type { Unsubscribe } from './types';

export interface BrowserService {
  openPage(url: string): Promise<void>;
  /** Resolves when the page redirects to an app link or the user dismisses it. */
  openAuthorization(url: string): Promise<void>;
  /** Reports each app link once, including the one that launched the app. */
  onAppLink(handler: (url: string) => void): Unsubscribe;
}
