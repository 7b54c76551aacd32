import type { webcrypto } from 'node:crypto';
import type { Pool } from '../../src/db/Pool.js';
import type {
  GatewaySchemas,
  Network,
  Outcome,
} from '../../src/types/gateway.js';
import { RecordStore, type Collection } from './RecordStore.js';

export interface Authorization extends Omit<
  GatewaySchemas['AuthorizationRequest'],
  'applicantNameKana'
> {
  reference: string;
  accountKey: string;
  holderNameKana: string;
  isApplicantMatched?: boolean;
  status: 'pending' | 'approved' | 'refused';
}

export type Instruction =
  | ({ type: 'debit' } & GatewaySchemas['DebitRequest'])
  | ({ type: 'refund' } & GatewaySchemas['RefundRequest'])
  | ({ type: 'transfer' } & GatewaySchemas['TransferRequest'])
  | ({ type: 'taxPayment' } & GatewaySchemas['TaxPaymentRequest']);

interface ReferenceRecord {
  /** Absent if the reference was finalized before it arrived. */
  instruction?: Instruction;
  outcome: Outcome;
}

export interface LedgerEntry {
  accountKey: string;
  reference: string;
  direction: 'debit' | 'credit';
  amountYen: number;
}

export interface StatementRecord {
  network: Network;
  /** `YYYY-MM-DD` in Japan time. */
  date: string;
  entry: GatewaySchemas['StatementEntry'];
}

export interface Fault {
  mode: 'delay' | 'dropRequest' | 'dropResponse' | 'unavailable';
  delayMs: number;
}

export interface AliasRecord {
  reference: string;
  /** Absent after deregistration. */
  registration?: GatewaySchemas['AliasRequest'];
}

export interface CardAuthority {
  /** Base64 DER. */
  certificate: string;
  privateKey: webcrypto.JsonWebKey;
}

export interface Message {
  recipient: string;
  text: string;
}

interface QueuedWebhook {
  id: string;
  network: Network;
  webhook: GatewaySchemas['Webhook'];
}

export interface TestMerchant {
  merchantId: string;
  storeName: string;
  qrPayload: string;
  apiKey: string;
}

export interface Settings {
  clockOffsetMs: number;
  isSeeded: boolean;
  isReviewerEnabled: boolean;
  /** These answer every call with 503. */
  unreachableNetworks: (Network | 'sms' | 'card')[];
  /** How many times each webhook is delivered. */
  webhookCopyCount: number;
}

const DEFAULT_SETTINGS: Settings = {
  clockOffsetMs: 0,
  isSeeded: false,
  isReviewerEnabled: true,
  unreachableNetworks: [],
  webhookCopyCount: 1,
};

export interface SandboxState {
  /** By account key. */
  balancesYen: Collection<number>;
  faults: Collection<Fault>;
  /** By bank code. */
  maintenanceWindows: Collection<GatewaySchemas['MaintenanceWindow']>;
  /** By reference. */
  authorizations: Collection<Authorization>;
  revokedAuthorizations: Collection<true>;
  /** By account key. The network accepts a transfer to one, and does not credit it. */
  closedAccounts: Collection<true>;
  references: Collection<ReferenceRecord>;
  delayedInstructions: Collection<{
    instruction: Instruction;
    executeAtMs: number;
  }>;
  appliedFaults: Collection<Fault>;
  aliases: Collection<AliasRecord>;
  /** By alias value. These holders use other apps. */
  externalAliasNames: Collection<string>;
  /** By slip key. */
  paidSlips: Collection<true>;
  /** By bill key. */
  counterPaidPeriods: Collection<string[]>;
  /** By payload. */
  issuedSlips: Collection<{ qrPayload: string; elNumber: string }>;
  cardAuthorities: Collection<CardAuthority>;
  /** By serial number. */
  revokedCertificates: Collection<true>;
  /** By user id. The reviewer stand-in leaves these users' cases pending. */
  manuallyReviewedUsers: Collection<true>;
  /** By digits. The phone and account numbers that were generated for test users. */
  generatedNumbers: Collection<true>;
  ledger: Collection<LedgerEntry>;
  statementRecords: Collection<StatementRecord>;
  messages: Collection<Message>;
  webhooks: Collection<QueuedWebhook>;
  merchants: Collection<TestMerchant>;
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): void;
  save(): Promise<void>;
}

export async function loadState(pool: Pool): Promise<SandboxState> {
  const store = await RecordStore.load(pool);
  const settings = store.openCollection<Settings>('settings');

  function getSettings(): Settings {
    return { ...DEFAULT_SETTINGS, ...settings.get('current') };
  }

  return {
    balancesYen: store.openCollection('balancesYen'),
    faults: store.openCollection('faults'),
    maintenanceWindows: store.openCollection('maintenanceWindows'),
    authorizations: store.openCollection('authorizations'),
    revokedAuthorizations: store.openCollection('revokedAuthorizations'),
    closedAccounts: store.openCollection('closedAccounts'),
    references: store.openCollection('references'),
    delayedInstructions: store.openCollection('delayedInstructions'),
    appliedFaults: store.openCollection('appliedFaults'),
    aliases: store.openCollection('aliases'),
    externalAliasNames: store.openCollection('externalAliasNames'),
    paidSlips: store.openCollection('paidSlips'),
    counterPaidPeriods: store.openCollection('counterPaidPeriods'),
    issuedSlips: store.openCollection('issuedSlips'),
    cardAuthorities: store.openCollection('cardAuthorities'),
    revokedCertificates: store.openCollection('revokedCertificates'),
    manuallyReviewedUsers: store.openCollection('manuallyReviewedUsers'),
    generatedNumbers: store.openCollection('generatedNumbers'),
    ledger: store.openCollection('ledger'),
    statementRecords: store.openCollection('statementRecords'),
    messages: store.openCollection('messages'),
    webhooks: store.openCollection('webhooks'),
    merchants: store.openCollection('merchants'),
    getSettings,
    updateSettings: (changes) =>
      settings.set('current', { ...getSettings(), ...changes }),
    save: () => store.save(),
  };
}
