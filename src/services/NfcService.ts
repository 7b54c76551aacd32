export type NfcStatus = 'enabled' | 'disabled' | 'unsupported';

/** Exchanges ISO 7816 commands with a contactless card. It knows no card's protocol. */
export interface NfcService {
  getStatus(): Promise<NfcStatus>;
  openSettings(): Promise<void>;
  /**
   * Waits for a card. iOS shows `prompt` in its own sheet. Resolves to false if
   * the user or `closeSession` cancels the wait, and rejects if it times out.
   */
  openSession(prompt: string): Promise<boolean>;
  /** The response ends in the two status bytes. Rejects if the card is out of range. */
  sendCommand(command: number[]): Promise<number[]>;
  /** Never rejects, also without an open session. */
  closeSession(): Promise<void>;
}
