const PAGE_SIZE = 3;

/** Returns the page of `items` that starts at `cursor`, which here is an index. */
export function selectPage<Item>(items: Item[], cursor: unknown) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
