import Bugsnag, {
  type Event,
  type NotifiableError,
} from '@bugsnag/react-native';
import type { CrashReportService } from '../CrashReportService';

/**
 * Matches a word that has 32 or more characters, or any character other than ASCII letters and
 * sentence punctuation: numbers, tokens, URLs, JSON, data URIs and Japanese text.
 * CrashReporting.kt and CrashReporting.swift apply the same pattern to native crashes.
 */
export const SENSITIVE_WORD_PATTERN = /\S{32,}|\S*[^A-Za-z\s.,:;'"()_-]\S*/g;

/** Bugsnag copies a thrown value or a `cause` that is not an Error into these sections. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
];

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(
      SENSITIVE_WORD_PATTERN,
      '[redacted]'
    );
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

/** The native app has already started its own Bugsnag client with `apiKey`, if there is one. */
export function createNativeCrashReportService(
  apiKey: string | undefined
): CrashReportService {
  if (!apiKey) {
    return { reportError() {} };
  }
  // Breadcrumbs hold request URLs and console output.
  Bugsnag.start({ onBreadcrumb: () => false, onError: redactEvent });
  return { reportError: (error) => Bugsnag.notify(error as NotifiableError) };
}
