interface Identified {
  id: string;
}

/** Replaces the element that has the id of `item`, or appends `item`. */
export function upsertItem<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((other) => (other.id === item.id ? item : other));
}

export function removeItem<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Moves the element with `id` by `offset` positions, at most to either end. */
export function moveItem<Item extends Identified>(
  items: readonly Item[],
  id: string,
  offset: number,
): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const movedItem = items[index];
  const result = removeItem(items, id);
  if (movedItem) result.splice(Math.max(0, index + offset), 0, movedItem);
  return result;
}
