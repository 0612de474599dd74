import { readData, type Schemas } from './api.ts';
import type { SignedInUser } from './users.ts';

/** Returns the queue's items of one lister. All tests of a run share the queue. */
export async function listQueueItemsOfLister(
  moderator: SignedInUser,
  lister: SignedInUser,
): Promise<Schemas['VerificationItem'][]> {
  const items: Schemas['VerificationItem'][] = [];
  let cursor: string | undefined;
  do {
    const params = { query: { cursor, limit: 100 } };
    const page = await readData(moderator.api.GET('/moderation/verifications', { params }));
    items.push(...page.items.filter(({ listing }) => listing.ownerId === lister.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
