import type { View } from 'react-native';

export interface ShareService {
  /** Opens the share sheet, which can also save, with a PNG of `view`. Dismissing it is no error. */
  shareViewAsImage(view: View, fileName: string): Promise<void>;
}
