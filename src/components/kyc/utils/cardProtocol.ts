// The commands of the My Number card's JPKI application, as jpki/myna documents them.
// The individual number is in another application, which is never selected.
import { fromByteArray } from 'base64-js';
import { sha256 } from 'js-sha256';
import type { NfcService } from '../../../services/NfcService';

const APPLICATION_ID = [
  0xd3, 0x92, 0xf0, 0x00, 0x26, 0x01, 0x00, 0x00, 0x00, 0x01,
];
const FILE_IDS = { certificate: 0x01, privateKey: 0x1a, password: 0x1b };

const SELECT_APPLICATION = [0x00, 0xa4, 0x04, 0x0c];
const SELECT_FILE = [0x00, 0xa4, 0x02, 0x0c];
const VERIFY = [0x00, 0x20, 0x00, 0x80];
const READ_BINARY = [0x00, 0xb0];
const COMPUTE_SIGNATURE = [0x80, 0x2a, 0x00, 0x80];

const STATUS_SUCCESS = 0x9000;
/** The last hex digit of this status is the number of remaining attempts. */
const STATUS_NOT_VERIFIED = 0x63c0;
const LOCKED_STATUSES = [STATUS_NOT_VERIFIED, 0x6983, 0x6984];

/** A SEQUENCE tag, 0x82 and a two-byte length. */
const DER_HEADER_LENGTH = 4;
const MAX_READ_LENGTH = 256;
/** The DER of a SHA-256 DigestInfo, up to the digest (RFC 8017, section 9.2). */
const DIGEST_INFO_PREFIX = [
  0x30, 0x31, 0x30, 0x0d, 0x06, 0x09, 0x60, 0x86, 0x48, 0x01, 0x65, 0x03, 0x04,
  0x02, 0x01, 0x05, 0x00, 0x04, 0x20,
];

type CardConnection = Pick<NfcService, 'sendCommand'>;

export type CardFailureReason =
  | 'nfcUnsupported'
  | 'nfcDisabled'
  | 'connectionLost'
  | 'unsupportedCard'
  | 'certificateMissing'
  | 'passwordIncorrect'
  | 'lastAttempt'
  | 'locked';

export class CardError extends Error {
  override readonly name = 'CardError';

  constructor(
    readonly reason: CardFailureReason,
    readonly remainingAttemptCount?: number
  ) {
    super(`Reading the card failed with reason "${reason}"`);
  }
}

interface SigningRequest {
  message: string;
  password: string;
  isLastAttemptAllowed: boolean;
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void;
}

function readUint16([highByte = 0, lowByte = 0]: number[]): number {
  return highByte * 256 + lowByte;
}

function buildCommand(header: number[], data: number[]): number[] {
  return [...header, data.length, ...data];
}

async function sendCommand(
  card: CardConnection,
  command: number[]
): Promise<{ data: number[]; status: number }> {
  const response = await card.sendCommand(command).catch(() => {
    throw new CardError('connectionLost');
  });
  return {
    data: response.slice(0, -2),
    status: readUint16(response.slice(-2)),
  };
}

/** Returns the response's data, or throws `failureReason` if the card refuses the command. */
async function executeCommand(
  card: CardConnection,
  command: number[],
  failureReason: CardFailureReason = 'certificateMissing'
): Promise<number[]> {
  const { data, status } = await sendCommand(card, command);
  if (status !== STATUS_SUCCESS) {
    throw new CardError(failureReason);
  }
  return data;
}

async function selectFile(card: CardConnection, fileId: number): Promise<void> {
  await executeCommand(card, buildCommand(SELECT_FILE, [0x00, fileId]));
}

/** Throws unless `status` says that at least one attempt remains. */
function parseRemainingAttemptCount(status: number): number {
  if (LOCKED_STATUSES.includes(status)) {
    throw new CardError('locked');
  }
  const remainingAttemptCount = status - STATUS_NOT_VERIFIED;
  if (remainingAttemptCount < 0 || remainingAttemptCount > 0xf) {
    throw new CardError('certificateMissing');
  }
  return remainingAttemptCount;
}

/** Sends the password at most once. */
async function verifyPassword(
  card: CardConnection,
  { password, isLastAttemptAllowed }: SigningRequest
): Promise<void> {
  await selectFile(card, FILE_IDS.password);
  // Without data, VERIFY only reads the counter.
  const counter = await sendCommand(card, VERIFY);
  if (
    parseRemainingAttemptCount(counter.status) === 1 &&
    !isLastAttemptAllowed
  ) {
    throw new CardError('lastAttempt');
  }
  const passwordBytes = [...password].map((letter) => letter.charCodeAt(0));
  const { status } = await sendCommand(
    card,
    buildCommand(VERIFY, passwordBytes)
  );
  if (status !== STATUS_SUCCESS) {
    throw new CardError(
      'passwordIncorrect',
      parseRemainingAttemptCount(status)
    );
  }
}

function readBytes(
  card: CardConnection,
  offset: number,
  length: number
): Promise<number[]> {
  // A length byte of 0 means 256.
  const parameters = [Math.floor(offset / 256), offset % 256, length % 256];
  return executeCommand(card, [...READ_BINARY, ...parameters]);
}

async function readCertificate(
  card: CardConnection,
  { onProgress }: SigningRequest
): Promise<number[]> {
  await selectFile(card, FILE_IDS.certificate);
  const bytes = await readBytes(card, 0, DER_HEADER_LENGTH);
  if (readUint16(bytes) !== 0x3082) {
    throw new CardError('certificateMissing');
  }
  const size = DER_HEADER_LENGTH + readUint16(bytes.slice(2));
  for (let offset = bytes.length; offset < size; offset += MAX_READ_LENGTH) {
    onProgress(offset / size);
    const length = Math.min(MAX_READ_LENGTH, size - offset);
    bytes.push(...(await readBytes(card, offset, length)));
  }
  return bytes;
}

async function computeSignature(
  card: CardConnection,
  { message }: SigningRequest
): Promise<number[]> {
  await selectFile(card, FILE_IDS.privateKey);
  const digestInfo = [...DIGEST_INFO_PREFIX, ...sha256.array(message)];
  return executeCommand(card, [
    ...buildCommand(COMPUTE_SIGNATURE, digestInfo),
    0x00,
  ]);
}

/** Returns the signing certificate and the signature in base64. `password` comes from `parseCardPassword`. */
export async function signWithCard(
  card: CardConnection,
  request: SigningRequest
): Promise<{ certificate: string; signature: string }> {
  await executeCommand(
    card,
    buildCommand(SELECT_APPLICATION, APPLICATION_ID),
    'unsupportedCard'
  );
  await verifyPassword(card, request);
  const certificate = await readCertificate(card, request);
  const signature = await computeSignature(card, request);
  return {
    certificate: fromByteArray(Uint8Array.from(certificate)),
    signature: fromByteArray(Uint8Array.from(signature)),
  };
}
