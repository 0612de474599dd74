import { readData, type Schemas } from '../client/api.ts';
import { sendMessages } from '../client/chat.ts';
import { saveSearch, setShortlistVote, shortlistListing } from '../client/searches.ts';
import type { SignedInUser } from '../client/users.ts';
import type { SeedContext } from './context.ts';

/** Run it before the listings are approved, so that the searches get new matches. */
export async function seedSavedSearches({ logins, university }: SeedContext): Promise<void> {
  const cityId = university.city.id;
  const id = await saveSearch(logins.seeker, { cityId, type: ['flat'], priceMax: 50_000 });
  const params = { path: { id } };
  await logins.seeker.api.PATCH('/saved-searches/{id}', {
    params,
    body: { isAlertEnabled: false },
  });
  await saveSearch(logins.seeker, { cityId, universityId: university.id, type: ['studio'] });
}

/** Fills the shortlist of `partner` and the seeker: one agreed flat, one disputed and one open. */
export async function seedShortlist(
  { stack, logins: { seeker }, university }: SeedContext,
  partner: SignedInUser,
  { id: matchId, conversationId }: Schemas['Match'],
): Promise<void> {
  const params = {
    query: { cityId: university.city.id, type: ['flat' as const], sort: 'cheapest' as const },
  };
  const { items: flats } = await readData(seeker.api.GET('/listings', { params }));
  const [disputed, open, agreed] = flats.map((flat) => flat.id);
  await setShortlistVote(partner, await shortlistListing(seeker, matchId, disputed!), 'no');
  await shortlistListing(partner, matchId, open!);
  await setShortlistVote(seeker, await shortlistListing(partner, matchId, agreed!), 'yes');
  await sendMessages(
    stack,
    partner,
    conversationId,
    'I put two flats on our shortlist. Have a look!',
  );
}
