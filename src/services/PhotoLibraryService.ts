export interface PhotoLibraryService {
  /**
   * Opens the system's photo picker, which needs no permission, and decodes the chosen photo on
   * the device. Resolves to the payloads of its QR codes, or to undefined if the user cancels.
   */
  pickQrCodes(): Promise<string[] | undefined>;
}
