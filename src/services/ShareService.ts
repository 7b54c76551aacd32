import type { View } from 'react-native';

/** Each method opens the share sheet, which can also save. Dismissing it is no error. A `fileName` has no extension. */
export interface ShareService {
  shareViewAsImage(view: View, fileName: string): Promise<void>;
  /** `content` is bytes, because decoding it as text would drop its byte order mark. */
  shareCsv(content: ArrayBuffer, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
