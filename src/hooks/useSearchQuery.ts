import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** The API refuses a longer `query`. */
const MAX_QUERY_LENGTH = 100;

/** Returns the `query` to send for `typedText`, which changes only when typing pauses. */
export function useSearchQuery(typedText: string): string {
  const latestQuery = [...typedText.trim()].slice(0, MAX_QUERY_LENGTH).join('');
  const [query, setQuery] = useState(latestQuery);

  useEffect(() => {
    const timer = setTimeout(
      () => setQuery(latestQuery),
      latestQuery ? DEBOUNCE_MS : 0
    );
    return () => clearTimeout(timer);
  }, [latestQuery]);

  return query;
}
