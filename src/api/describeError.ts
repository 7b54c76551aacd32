import { FORM_ERROR } from 'final-form';
import type { TFunction } from 'i18next';
import type { FieldErrors } from '../utils/validation';
import {
  OfflineError,
  RefusalError,
  UnconfirmedWriteError,
  UnknownOutcomeError,
} from './errors';

/** Returns the text that the user sees for `error`. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UnconfirmedWriteError) {
    return t('errors.unconfirmedWrite');
  }
  if (error instanceof UnknownOutcomeError) {
    return error.status
      ? t('errors.GATEWAY_UNAVAILABLE')
      : t('errors.noResponse');
  }
  if (error instanceof OfflineError) {
    return t('errors.offline');
  }
  if (!(error instanceof RefusalError)) {
    return t('errors.INTERNAL_ERROR');
  }
  const {
    code,
    eraYear,
    networkMessage,
    remainingAttemptCount,
    retryAfterSeconds = 0,
  } = error.body;
  // A newer server may send a code that this version has no text for.
  return (
    networkMessage ??
    t([`errors.${code}`, 'errors.INTERNAL_ERROR'], {
      context: eraYear && 'eraYear',
      eraYear,
      remainingAttemptCount,
      seconds: retryAfterSeconds,
      minutes: Math.ceil(retryAfterSeconds / 60),
    })
  );
}

/**
 * Runs a form's request and returns react-final-form's submission errors: beside
 * the refused field if it is one of `fieldNames`, and otherwise for the whole form.
 */
export async function collectSubmitErrors(
  t: TFunction,
  fieldNames: string[],
  request: Promise<unknown>
): Promise<FieldErrors | undefined> {
  try {
    await request;
    return undefined;
  } catch (error) {
    const refusedField =
      error instanceof RefusalError ? error.body.field : undefined;
    const fieldName =
      fieldNames.find((name) => name === refusedField) ?? FORM_ERROR;
    return { [fieldName]: describeError(t, error) };
  }
}
