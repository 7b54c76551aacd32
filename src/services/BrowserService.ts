import type { Unsubscribe } from './types';

export interface BrowserService {
  openPage(url: string): Promise<void>;
  /** Leaves the URL to the system, which opens the app that handles it. */
  openExternalApp(url: string): Promise<void>;
  /** Resolves when the page redirects to an app link or the user dismisses it. */
  openAuthorization(url: string): Promise<void>;
  /** Reports the app link that launched the app, and each later one. */
  onAppLink(handler: (url: string) => void): Unsubscribe;
}
