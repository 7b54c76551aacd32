import type { TFunction } from 'i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import type { ErrorCode } from '../../../types/api';
import {
  ClockIcon,
  IdCardIcon,
  KeyRoundIcon,
  LockIcon,
  SmartphoneIcon,
  TriangleAlertIcon,
  XIcon,
  type IconComponent,
} from '../../ui';
import { CardError, type CardFailureReason } from './cardProtocol';

export type CardAction =
  | 'retry'
  | 'enterPassword'
  | 'useLastAttempt'
  | 'openSettings'
  | 'changeMethod';

interface FailureLayout {
  icon: IconComponent;
  /** The last one is the primary action. */
  actions: CardAction[];
}

export type CardFailure = FailureLayout & {
  title: string;
  description: string;
};

type RequestFailure = 'unavailable' | 'expired' | 'revoked' | 'refused';

const LAYOUTS: Record<CardFailureReason | RequestFailure, FailureLayout> = {
  nfcUnsupported: { icon: SmartphoneIcon, actions: ['changeMethod'] },
  nfcDisabled: { icon: SmartphoneIcon, actions: ['retry', 'openSettings'] },
  connectionLost: { icon: IdCardIcon, actions: ['changeMethod', 'retry'] },
  unsupportedCard: { icon: IdCardIcon, actions: ['changeMethod', 'retry'] },
  certificateMissing: { icon: IdCardIcon, actions: ['changeMethod'] },
  passwordIncorrect: {
    icon: KeyRoundIcon,
    actions: ['changeMethod', 'enterPassword'],
  },
  lastAttempt: {
    icon: TriangleAlertIcon,
    actions: ['useLastAttempt', 'enterPassword'],
  },
  locked: { icon: LockIcon, actions: ['changeMethod'] },
  unavailable: { icon: ClockIcon, actions: ['changeMethod', 'retry'] },
  expired: { icon: ClockIcon, actions: ['changeMethod'] },
  revoked: { icon: XIcon, actions: ['changeMethod'] },
  refused: { icon: XIcon, actions: ['changeMethod'] },
};

const REFUSAL_FAILURES: Partial<Record<ErrorCode, RequestFailure>> = {
  RATE_LIMITED: 'unavailable',
  CARD_CHALLENGE_INVALID: 'unavailable',
  CARD_EXPIRED: 'expired',
  CARD_REVOKED: 'revoked',
};

/** Explains an error of the card or of the server. */
export function describeCardFailure(t: TFunction, error: Error): CardFailure {
  if (error instanceof CardError) {
    const { reason, remainingAttemptCount } = error;
    return {
      ...LAYOUTS[reason],
      title: t(`card.failures.${reason}.title`),
      description: t(`card.failures.${reason}.description`, {
        remainingAttemptCount,
      }),
    };
  }
  const code = getRefusalCode(error);
  const failure = code ? (REFUSAL_FAILURES[code] ?? 'refused') : 'unavailable';
  return {
    ...LAYOUTS[failure],
    title: t(`card.${failure}Title`),
    description: describeError(t, error),
  };
}
