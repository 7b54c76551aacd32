import type { ja } from '../ja';
import { accounts, bank } from './accounts';
import { auth, pin, verification } from './auth';
import { common, dateFormats, tabs } from './common';
import { errors } from './errors';
import { history } from './history';
import { home, prerequisites } from './home';
import { kyc } from './kyc';
import { payments, showCode } from './payments';
import { scan } from './scan';
import { deletion, settings, support } from './settings';
import { tax } from './tax';
import {
  failures,
  notifications,
  results,
  submission,
  transactions,
} from './transactions';
import { aliases, payees, transfers } from './transfers';

/** The type makes a missing translation a compile error. */
export const en: typeof ja = {
  accounts,
  aliases,
  auth,
  bank,
  common,
  dateFormats,
  deletion,
  errors,
  failures,
  history,
  home,
  kyc,
  notifications,
  payees,
  payments,
  pin,
  prerequisites,
  results,
  scan,
  settings,
  showCode,
  submission,
  support,
  tabs,
  tax,
  transactions,
  transfers,
  verification,
};
