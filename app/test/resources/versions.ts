import { ApiFailure } from '../InMemoryApiServer';

/** Stores `body` in `item` as its next version, or fails if `body` is based on another version. */
export function saveVersionedItem<Item extends { version: number }>(
  item: Item | undefined,
  body: { version: number },
): Item {
  if (!item) throw new ApiFailure(404, { code: 'notFound' });
  if (item.version !== body.version) throw new ApiFailure(409, { code: 'versionConflict' });
  return Object.assign(item, body, { version: item.version + 1, syncStatus: 'pending' });
}
