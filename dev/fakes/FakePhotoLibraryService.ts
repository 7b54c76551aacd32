import type { PhotoLibraryService } from '../../src/services/PhotoLibraryService';

export class FakePhotoLibraryService implements PhotoLibraryService {
  /** The codes in the photo that the user picks. While it is undefined, the user cancels. */
  qrPayloads: string[] | undefined;

  async pickQrCodes(): Promise<string[] | undefined> {
    return this.qrPayloads;
  }
}
