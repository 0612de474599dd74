import pMap from 'p-map';

import type { Schemas } from '../client/api.ts';
import {
  approveListing,
  createDraftListing,
  getMonthStart,
  publishListing,
  rejectListing,
  type ListingFields,
} from '../client/listings.ts';
import { uploadMedia } from '../client/media.ts';
import type { SignedInUser } from '../client/users.ts';
import { AACHEN_STREETS } from '../stack/aachenStreets.ts';
import { SEED_CONCURRENCY, type SeedContext } from './context.ts';
import {
  DESCRIPTIONS,
  LANDLORD_SAMPLES,
  OTHER_LISTERS,
  OTHER_SAMPLES,
  REJECTION_REASON,
  STUDENT_LISTER_SAMPLES,
  type ListingSample,
} from './listingSamples.ts';
import { cropPhoto } from './pictures/copies.ts';
import { drawLease } from './pictures/lease.ts';
import type { RoomKind } from './pictures/rooms.ts';
import { pickCyclic } from './pictures/shapes.ts';
import { seedPerson } from './users.ts';

const FULL_GALLERY_COUNT = 4;
const SAVED_LISTING_INDICES = [2, 7, 8, 11];

const GALLERIES: Record<Schemas['ListingType'], RoomKind[]> = {
  room: ['bedroom', 'study', 'kitchen', 'living', 'bathroom'],
  studio: ['study', 'kitchen', 'bedroom', 'bathroom'],
  flat: ['living', 'kitchen', 'bedroom', 'study', 'bathroom'],
};

/** The pictures repeat, so these get a crop of their own and show moderators no reused photo. */
const QUEUED_SAMPLES = [...STUDENT_LISTER_SAMPLES, ...LANDLORD_SAMPLES, ...OTHER_SAMPLES].filter(
  ([, , , , state]) => state === 'pending' || state === 'unverified',
);

interface PlannedListing {
  owner: SignedInUser;
  sample: ListingSample;
}

export interface SeededListing {
  id: string;
  title: string;
  owner: SignedInUser;
}

/** `index` varies the details that a sample leaves open. */
function buildFields(
  [type, title, street, rentInEuros]: ListingSample,
  index: number,
): ListingFields {
  const priceMonthly = rentInEuros * 100;
  const isSublet = /sublet|summer/i.test(title);
  return {
    type,
    title,
    description: pickCyclic(DESCRIPTIONS[type], index),
    priceMonthly,
    deposit: priceMonthly * pickCyclic([2, 2, 1, 3], index),
    exactAddress: `${street} ${3 + ((index * 7) % 60)}`,
    lat: AACHEN_STREETS[street].lat + ((index % 3) - 1) * 0.0008,
    lng: AACHEN_STREETS[street].lng + ((index % 5) - 2) * 0.0008,
    availableFrom: getMonthStart(pickCyclic([2, 1, 3, 2, 4], index)),
    availableUntil: isSublet ? getMonthStart(8) : null,
    furnished: type !== 'flat' && index % 5 !== 4,
    billsIncluded: index % 3 !== 2,
  };
}

async function createDraft(
  { stack, pictures, university }: SeedContext,
  { owner, sample }: PlannedListing,
  index: number,
): Promise<Schemas['Listing']> {
  // Most listings get two photos, because photos take most of the seed's time.
  const roomKinds = GALLERIES[sample[0]].slice(0, index < FULL_GALLERY_COUNT ? undefined : 2);
  const photoKeys = await pMap(roomKinds, async (kind) => {
    const photo = await pictures.getRoom(kind, index);
    const queueIndex = QUEUED_SAMPLES.indexOf(sample);
    return uploadMedia(
      owner,
      'listing',
      queueIndex < 0 ? photo : await cropPhoto(photo, queueIndex),
    );
  });
  const proofKey = index % 5 === 0 ? await uploadMedia(owner, 'proof', await drawLease()) : null;
  const fields = { ...buildFields(sample, index), photoKeys, proofKey };
  return createDraftListing(stack, owner, university, fields);
}

/** Takes a draft through the same steps as its lister and a moderator would. */
async function advanceListing(
  { logins }: SeedContext,
  { owner, sample }: PlannedListing,
  id: string,
  isSaved: boolean,
): Promise<void> {
  const [, , , rentInEuros, state = 'active'] = sample;
  const params = { path: { id } };
  if (state === 'draft') return;
  await publishListing(owner, id);
  if (state === 'pending') return;
  if (state === 'rejected') return rejectListing(logins.moderator, id, REJECTION_REASON);

  await approveListing(logins.moderator, id);
  if (isSaved) await logins.seeker.api.PUT('/saved-listings/{id}', { params });
  if (state === 'paused') await owner.api.POST('/listings/{id}/pause', { params });
  if (state === 'rented') await owner.api.POST('/listings/{id}/mark-rented', { params });
  if (state === 'unverified') {
    const body = { priceMonthly: (rentInEuros - 10) * 100 };
    await owner.api.PATCH('/listings/{id}', { params, body });
  }
}

export async function seedListings(context: SeedContext): Promise<SeededListing[]> {
  const { studentLister, landlord } = context.logins;
  const otherListers = await pMap(OTHER_LISTERS, (person) => seedPerson(context, person));
  const plannedListings: PlannedListing[] = [
    ...STUDENT_LISTER_SAMPLES.map((sample) => ({ owner: studentLister, sample })),
    ...LANDLORD_SAMPLES.map((sample) => ({ owner: landlord, sample })),
    ...OTHER_SAMPLES.map((sample, index) => ({ owner: pickCyclic(otherListers, index), sample })),
  ];
  const drafts = await pMap(plannedListings, (plan, index) => createDraft(context, plan, index), {
    concurrency: SEED_CONCURRENCY,
  });

  // One at a time, so that the queue and the newest-first order are the same in every run.
  const listings: SeededListing[] = [];
  for (const [index, plan] of plannedListings.entries()) {
    const { id } = drafts[index]!;
    await advanceListing(context, plan, id, SAVED_LISTING_INDICES.includes(index));
    listings.push({ id, title: plan.sample[1], owner: plan.owner });
  }
  return listings;
}
