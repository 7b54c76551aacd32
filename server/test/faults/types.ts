import type { TestMerchant } from '../../dev/sandbox/state.js';
import type { TestUser } from '../../dev/seed/users.js';
import type { Schemas } from '../../src/types/api.js';
import type { Cluster } from './cluster.js';
import type { Random } from './Random.js';
import type { ReplicationGroup } from './replication/ReplicationGroup.js';

export type Status = Schemas['TransactionStatus'];

type Flow =
  | 'scanPayment'
  | 'charge'
  | 'refund'
  | 'transfer'
  | 'requestPayment'
  | 'taxPayment';

export interface User extends TestUser {
  accountId: string;
  /** Identifies the same account in the sandbox. */
  accountKey: string;
}

/** What a client asks for under one idempotency key. */
export interface Intent {
  flow: Flow;
  /** The holder of the account that is debited, or credited by a refund. */
  user: User;
  /** Set if a store terminal is the caller. */
  merchant?: TestMerchant;
  /** Set for a transfer to a Jikapay user. */
  recipient?: User;
  /** Set for a transfer that pays one of its shares. */
  paymentRequest?: Schemas['PaymentRequest'];
  /** The tax bill or present code that is paid. */
  singleUseCode?: string;
  /** Undefined for a refund of the remainder. */
  amountYen: number | undefined;
  path: string;
  body?: object;
}

export interface ReportedResult {
  id: string;
  status: Status;
}

/** An intent, and everything that its client was told about it. */
export interface Submission extends Intent {
  idempotencyKey: string;
  delivery: 'single' | 'concurrentDuplicate' | 'replay' | 'earlyFinalize';
  hasLostResponse: boolean;
  results: ReportedResult[];
  /** Set if the client was told that no money moved. */
  refusalCode?: Schemas['ErrorCode'];
}

export interface Workload {
  cluster: Cluster;
  /** Set in a run with failovers. */
  replicationGroup: ReplicationGroup | undefined;
  users: User[];
  /** The users whose phone number is a receiving alias. */
  recipients: User[];
  merchants: TestMerchant[];
  submissions: Submission[];
  /** The sandbox and the database proxy record their own faults. */
  appliedFaults: (
    'serverKill' | 'networkOutage' | 'primaryKill' | 'primaryDemotion'
  )[];
}

/** Each scenario and each round has its own `random`, so that the others do not consume its values. */
export interface TaskContext extends Workload {
  random: Random;
}
