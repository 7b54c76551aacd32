/** `toIndex` is clamped to the list. */
export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number
): Item[] {
  const result = [...items];
  result.splice(Math.max(toIndex, 0), 0, ...result.splice(fromIndex, 1));
  return result;
}
