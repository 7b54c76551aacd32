import { toByteArray } from 'base64-js';
import type { FakeCard } from './FakeNfcService';

const MAX_ATTEMPT_COUNT = 5;
const APPLICATION_ID = 'd392f000260100000001';
const FILE_IDS = { certificate: '0001', privateKey: '001a', password: '001b' };

const SUCCESS = [0x90, 0x00];
const NOT_ALLOWED = [0x69, 0x82];
const LOCKED = [0x69, 0x84];
export const FILE_NOT_FOUND = [0x6a, 0x82];

interface FakeIdentityCardOptions {
  /** Base64 DER. */
  certificate: string;
  password: string;
  remainingAttemptCount?: number;
  signDigestInfo: (digestInfo: number[]) => Promise<number[]>;
}

export function toHex(bytes: number[]): string {
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A My Number card. It answers the commands of the signing certificate, and counts wrong passwords. */
export class FakeIdentityCard implements FakeCard {
  remainingAttemptCount: number;
  private selectedId: string | undefined;
  private isVerified = false;

  constructor(private readonly options: FakeIdentityCardOptions) {
    this.remainingAttemptCount =
      options.remainingAttemptCount ?? MAX_ATTEMPT_COUNT;
  }

  async sendCommand(command: number[]): Promise<number[]> {
    const header = toHex(command.slice(0, 4));
    const length = command[4] ?? 0;
    const data = command.slice(5, 5 + length);
    if (header.startsWith('00b0')) {
      return this.readCertificate(parseInt(header.slice(4), 16), length || 256);
    }
    switch (header) {
      case '00a4040c':
        this.isVerified = false;
        return this.selectId(toHex(data), [APPLICATION_ID]);
      case '00a4020c':
        return this.selectId(
          toHex(data),
          this.selectedId ? Object.values(FILE_IDS) : []
        );
      case '00200080':
        return this.verifyPassword(String.fromCharCode(...data));
      case '802a0080':
        return this.canAccess(FILE_IDS.privateKey)
          ? [...(await this.options.signDigestInfo(data)), ...SUCCESS]
          : NOT_ALLOWED;
      default:
        return NOT_ALLOWED;
    }
  }

  private canAccess(fileId: string): boolean {
    return this.isVerified && this.selectedId === fileId;
  }

  private selectId(id: string, existingIds: string[]): number[] {
    if (!existingIds.includes(id)) {
      return FILE_NOT_FOUND;
    }
    this.selectedId = id;
    return SUCCESS;
  }

  private verifyPassword(password: string): number[] {
    if (this.selectedId !== FILE_IDS.password) {
      return NOT_ALLOWED;
    }
    if (password && this.remainingAttemptCount === 0) {
      return LOCKED;
    }
    if (password === this.options.password) {
      this.isVerified = true;
      this.remainingAttemptCount = MAX_ATTEMPT_COUNT;
      return SUCCESS;
    }
    if (password) {
      this.remainingAttemptCount--;
    }
    return [0x63, 0xc0 + this.remainingAttemptCount];
  }

  private readCertificate(offset: number, length: number): number[] {
    const bytes = toByteArray(this.options.certificate);
    return this.canAccess(FILE_IDS.certificate)
      ? [...bytes.slice(offset, offset + length), ...SUCCESS]
      : NOT_ALLOWED;
  }
}
