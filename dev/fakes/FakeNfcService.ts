import type { NfcService, NfcStatus } from '../../src/services/NfcService';

export type FakeCard = Pick<NfcService, 'sendCommand'>;

/** A reader whose session waits until `presentCard` is called. */
export class FakeNfcService implements NfcService {
  private card: FakeCard | undefined;
  private endWait: ((isConnected: boolean) => void) | undefined;

  constructor(public status: NfcStatus = 'enabled') {}

  get isSessionOpen(): boolean {
    return this.endWait !== undefined;
  }

  async getStatus(): Promise<NfcStatus> {
    return this.status;
  }

  /** Plays a user who turns NFC on there. */
  async openSettings(): Promise<void> {
    this.status = 'enabled';
  }

  openSession(): Promise<boolean> {
    return new Promise((resolve) => {
      this.endWait = resolve;
    });
  }

  presentCard(card: FakeCard): void {
    this.card = card;
    this.endWait?.(true);
  }

  async sendCommand(command: number[]): Promise<number[]> {
    if (!this.card) {
      throw new Error('No card is in range');
    }
    return this.card.sendCommand(command);
  }

  async closeSession(): Promise<void> {
    this.endWait?.(false);
    this.endWait = undefined;
    this.card = undefined;
  }
}
