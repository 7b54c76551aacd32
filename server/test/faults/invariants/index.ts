import type { Snapshot } from '../snapshot.js';
import { checkLedger } from './ledger.js';
import { checkRefunds, checkSales } from './refunds.js';
import {
  checkIdempotency,
  checkIncomingTransfers,
  checkIntents,
  checkRefusals,
  checkReportedResults,
  checkRequestShares,
  checkSingleUseCodes,
} from './submissions.js';
import { checkDrained, checkEvents } from './transactions.js';

export interface CheckResult {
  title: string;
  violations: string[];
}

/** Each function yields one message for each violation. */
const INVARIANTS = {
  'The ledger matches the transactions': checkLedger,
  'Refunds add up within their payment': checkRefunds,
  "The portal's sales match the transactions": checkSales,
  'A key has at most one transaction': checkIdempotency,
  'A refused key has no transaction': checkRefusals,
  'Every transaction was requested': checkIntents,
  'Every reported result holds': checkReportedResults,
  'A slip or present code is paid once': checkSingleUseCodes,
  'A share of a request is paid once': checkRequestShares,
  'An incoming transfer is recorded once': checkIncomingTransfers,
  'Only held transactions stay pending': checkDrained,
  'Each result has one event': checkEvents,
};

export function checkInvariants(snapshot: Snapshot): CheckResult[] {
  return Object.entries(INVARIANTS).map(([title, checkInvariant]) => ({
    title,
    violations: [...checkInvariant(snapshot)],
  }));
}
