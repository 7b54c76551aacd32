import type { TFunction } from 'i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { CardError, type CardFailureReason } from './cardProtocol';

export type CardAction =
  | 'retry'
  | 'enterPassword'
  | 'useLastAttempt'
  | 'openSettings'
  | 'changeMethod';

export interface CardFailure {
  title: string;
  description: string;
  /** The last one is the primary action. */
  actions: CardAction[];
}

const READING_ACTIONS: Record<CardFailureReason, CardAction[]> = {
  nfcUnsupported: ['changeMethod'],
  nfcDisabled: ['retry', 'openSettings'],
  connectionLost: ['retry'],
  unsupportedCard: ['changeMethod', 'retry'],
  certificateMissing: ['changeMethod'],
  passwordIncorrect: ['enterPassword'],
  lastAttempt: ['useLastAttempt', 'enterPassword'],
  locked: ['changeMethod'],
};

/** Explains an error of the card or of the server. */
export function describeCardFailure(t: TFunction, error: Error): CardFailure {
  if (error instanceof CardError) {
    const { reason, remainingAttemptCount } = error;
    return {
      title: t(`card.failures.${reason}.title`),
      description: t(`card.failures.${reason}.description`, {
        remainingAttemptCount,
      }),
      actions: READING_ACTIONS[reason],
    };
  }
  const description = describeError(t, error);
  switch (getRefusalCode(error)) {
    case undefined:
    case 'RATE_LIMITED':
    case 'CARD_CHALLENGE_INVALID':
      return {
        title: t('card.unavailableTitle'),
        description,
        actions: ['retry'],
      };
    case 'CARD_EXPIRED':
      return {
        title: t('card.expiredTitle'),
        description,
        actions: ['changeMethod'],
      };
    case 'CARD_REVOKED':
      return {
        title: t('card.revokedTitle'),
        description,
        actions: ['changeMethod'],
      };
    default:
      return {
        title: t('card.refusedTitle'),
        description,
        actions: ['changeMethod'],
      };
  }
}
