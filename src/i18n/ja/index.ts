import { accounts, bank } from './accounts';
import { auth, pin, verification } from './auth';
import { claims } from './claims';
import { card, newDevice } from './card';
import { common, dateFormats, tabs } from './common';
import { errors } from './errors';
import { history } from './history';
import { home, prerequisites } from './home';
import { inbox } from './inbox';
import { kyc } from './kyc';
import { merchants } from './merchants';
import { maintenance, payments, showCode } from './payments';
import { receive, splits } from './receive';
import { scan } from './scan';
import {
  activity,
  dailyLimits,
  freeze,
  pinResetAlert,
  security,
} from './security';
import { declaration, profile } from './profile';
import { deletion, settings, support } from './settings';
import { tax } from './tax';
import {
  failures,
  notifications,
  results,
  submission,
  transactions,
} from './transactions';
import { aliases, payees, reminders, transfers } from './transfers';
import { update } from './update';

export const ja = {
  accounts,
  activity,
  aliases,
  auth,
  bank,
  claims,
  card,
  common,
  dailyLimits,
  dateFormats,
  declaration,
  deletion,
  errors,
  failures,
  freeze,
  history,
  home,
  inbox,
  kyc,
  newDevice,
  maintenance,
  merchants,
  notifications,
  payees,
  payments,
  pin,
  pinResetAlert,
  prerequisites,
  profile,
  receive,
  reminders,
  results,
  scan,
  security,
  settings,
  showCode,
  splits,
  submission,
  support,
  tabs,
  tax,
  transactions,
  transfers,
  update,
  verification,
};
