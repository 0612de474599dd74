import { readData, type Schemas } from './api.ts';
import type { SignedInUser } from './users.ts';

export async function saveSearch(
  user: SignedInUser,
  filter: Schemas['ListingFilter'],
): Promise<string> {
  return (await readData(user.api.POST('/saved-searches', { body: filter }))).id;
}

export async function listSavedSearches(user: SignedInUser): Promise<Schemas['SavedSearch'][]> {
  return (await readData(user.api.GET('/saved-searches'))).items;
}

export async function listShortlistEntries(
  user: SignedInUser,
  matchId: string,
): Promise<Schemas['ShortlistEntry'][]> {
  const params = { path: { id: matchId } };
  return (await readData(user.api.GET('/matches/{id}/shortlist', { params }))).entries;
}

/** Returns the id of the listing's entry. */
export async function shortlistListing(
  user: SignedInUser,
  matchId: string,
  listingId: string,
): Promise<string> {
  const params = { path: { id: matchId } };
  await user.api.POST('/matches/{id}/shortlist', { params, body: { listingId } });
  const entries = await listShortlistEntries(user, matchId);
  return entries.find((entry) => entry.listing.id === listingId)!.id;
}

export async function setShortlistVote(
  user: SignedInUser,
  entryId: string,
  vote: Schemas['ShortlistVote'],
): Promise<void> {
  const params = { path: { id: entryId } };
  await user.api.PUT('/shortlist-entries/{id}/vote', { params, body: { vote } });
}
