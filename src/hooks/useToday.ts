import { getJapanDate } from '../utils/formatDates';
import { useRuntime } from './useRuntime';

/** Returns the date in Japan by the server's clock, as `YYYY-MM-DD`. */
export function useToday(): string {
  return getJapanDate(useRuntime().connectivity.getServerTimeMs());
}
