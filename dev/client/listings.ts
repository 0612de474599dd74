import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { readData, type Schemas } from './api.ts';
import { fetchRoomPhoto, type StackAddress } from './devService.ts';
import { uploadMedia } from './media.ts';
import type { SignedInUser, University } from './users.ts';

export type ListingFields = Schemas['ListingPatch'];
type Listing = Schemas['Listing'];

/** Returns the first day of the month that lies `monthCount` months ahead, as a calendar date. */
export function getMonthStart(monthCount: number): string {
  return format(addMonths(new Date(), monthCount), 'yyyy-MM-01');
}

/** Saves a complete draft: a room with one photo near `university`, unless `fields` differ. */
export async function createDraftListing(
  stack: StackAddress,
  owner: SignedInUser,
  university: University,
  fields: ListingFields = {},
): Promise<Listing> {
  const body: ListingFields = {
    type: 'room',
    title: 'Bright room near campus',
    description: 'South-facing, with a desk and a shared kitchen.',
    priceMonthly: 42_000,
    deposit: 0,
    cityId: university.city.id,
    exactAddress: 'Lindenstraße 12',
    lat: university.lat + 0.005,
    lng: university.lng,
    universityIds: [university.id],
    availableFrom: getMonthStart(2),
    photoKeys: fields.photoKeys ?? [
      await uploadMedia(owner, 'listing', await fetchRoomPhoto(stack)),
    ],
    ...fields,
  };
  return readData(owner.api.POST('/listings', { body }));
}

export function publishListing(owner: SignedInUser, id: string): Promise<Listing> {
  return readData(owner.api.POST('/listings/{id}/publish', { params: { path: { id } } }));
}

export async function createPendingListing(
  stack: StackAddress,
  owner: SignedInUser,
  university: University,
  fields?: ListingFields,
): Promise<Listing> {
  const draft = await createDraftListing(stack, owner, university, fields);
  return publishListing(owner, draft.id);
}

/** The queue is shared by all cities, so the item may be on any page. */
async function findVerificationId(moderator: SignedInUser, subjectId: string): Promise<string> {
  let cursor: string | undefined;
  do {
    const params = { query: { cursor } };
    const page = await readData(moderator.api.GET('/moderation/verifications', { params }));
    const item = page.items.find((candidate) => candidate.subjectId === subjectId);
    if (item) {
      return item.id;
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  throw new Error(`no pending verification has subjectId ${subjectId}`);
}

/** Returns the listing as the moderator sees it afterwards. */
export async function approveListing(moderator: SignedInUser, listingId: string): Promise<Listing> {
  const id = await findVerificationId(moderator, listingId);
  await moderator.api.POST('/moderation/verifications/{id}/approve', { params: { path: { id } } });
  return readData(moderator.api.GET('/listings/{id}', { params: { path: { id: listingId } } }));
}

export async function rejectListing(
  moderator: SignedInUser,
  listingId: string,
  reason: string,
): Promise<void> {
  const id = await findVerificationId(moderator, listingId);
  await moderator.api.POST('/moderation/verifications/{id}/reject', {
    params: { path: { id } },
    body: { reason },
  });
}

/** Approves ten rooms of €310 to €490, whose usual range is €340 to €460. */
export async function createPriceRange(
  stack: StackAddress,
  owner: SignedInUser,
  moderator: SignedInUser,
  university: University,
): Promise<void> {
  const rents = Array.from({ length: 10 }, (_, index) => 31_000 + index * 2_000);
  await Promise.all(
    rents.map(async (priceMonthly) => {
      const fields = { title: `Room for ${priceMonthly / 100}`, priceMonthly };
      const { id } = await createPendingListing(stack, owner, university, fields);
      await approveListing(moderator, id);
    }),
  );
}
