import {
  approveListing,
  createPendingListing,
  type ListingFields,
} from '../../../dev/client/listings';
import { createUniversity, createUser } from '../../../dev/client/users';
import { stack } from './renderApp';

/** Creates a city with a seeker, a lister, and one approved listing for each entry of `listingFields`. */
export async function createCityWithListings(...listingFields: ListingFields[]) {
  const university = await createUniversity(stack);
  const [seeker, lister, moderator] = await Promise.all([
    createUser(stack, { university }),
    createUser(stack, { university, displayName: 'Lena Roth', roles: ['lister'] }),
    createUser(stack, { university, roles: ['seeker', 'moderator'] }),
  ]);
  const listings = [];
  for (const fields of listingFields) {
    const { id } = await createPendingListing(stack, lister, university, fields);
    listings.push(await approveListing(moderator, id));
  }
  return { university, seeker, lister, moderator, listings };
}
