export interface ClipboardService {
  copyText(text: string): void;
}
