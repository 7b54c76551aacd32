const DEFAULT_PAGE_SIZE = 30;

/** The position of a row in a list ordered by `created_at DESC, id DESC`. */
export interface PageKey {
  createdAt: Date;
  id: string;
}

export interface PageRequest {
  after: PageKey | undefined;
  rowCount: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function decodeCursor(cursor: string): PageKey {
  const [timestampMs, id = ''] = cursor.split('_');
  return { createdAt: new Date(Number(timestampMs)), id };
}

function encodeCursor(key: PageKey): string {
  return `${key.createdAt.getTime()}_${key.id}`;
}

/** Returns the exclusive upper bound of a page that is ordered by an auto-increment id, descending. */
export function getSequenceBound(after: PageKey | undefined): number {
  return Number(after?.id) || Number.MAX_SAFE_INTEGER;
}

/** Reads one row more than `limit`, to learn whether another page follows. */
export async function loadPage<Item extends PageKey>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number },
  listItems: (request: PageRequest) => Promise<Item[]>
): Promise<Page<Item>> {
  const rows = await listItems({
    after: cursor ? decodeCursor(cursor) : undefined,
    rowCount: limit + 1,
  });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem) : null,
  };
}
