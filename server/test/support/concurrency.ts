export function runConcurrently<Result>(
  callCount: number,
  call: (index: number) => PromiseLike<Result>
) {
  return Promise.all(
    Array.from({ length: callCount }, (_, index) => call(index))
  );
}

/** Returns how many of `items` have each key. */
export function countBy<Item>(
  items: Item[],
  getKey: (item: Item) => string | number
) {
  const counts: Record<string, number> = {};
  for (const key of items.map(getKey)) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

/** Counts refusals by error code, and other responses by HTTP status. */
export function countResponses(responses) {
  return countBy(responses, ({ status, body }) => body.code ?? status);
}
