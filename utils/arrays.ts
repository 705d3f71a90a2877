/** Removes `item` from `items` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares by code unit. Use it for ids, dates and instants: `localeCompare` is slow on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Binary search. Returns the first index at which `predicate` is true, or `items.length`.
 * `predicate` must be false for a prefix of `items` and true for the rest.
 */
export function findPartitionPoint<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex] as Item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns each distinct value with its count, by descending count and then ascending value. */
export function countByFrequency(values: readonly string[]): [string, number][] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(
    ([firstValue, firstCount], [secondValue, secondCount]) =>
      secondCount - firstCount || compareStrings(firstValue, secondValue),
  );
}
