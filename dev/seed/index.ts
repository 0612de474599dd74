import { readData } from '../client/api.ts';
import type { StackAddress } from '../client/devService.ts';
import { SAMPLE_UNIVERSITY_NAME } from '../client/testLogins.ts';
import { findUniversity, signIn } from '../client/users.ts';
import { seedConversations } from './conversations.ts';
import type { SeedContext, SeededLogins } from './context.ts';
import { seedListings } from './listings.ts';
import { OTHER_LISTERS } from './listingSamples.ts';
import { loadPictures } from './pictures/index.ts';
import { seedReports } from './reports.ts';
import { seedScam } from './scam.ts';
import { seedSavedSearches } from './searches.ts';
import { seedStudents } from './students.ts';
import { seedTestLogins } from './users.ts';
import { seedViewings } from './viewings.ts';

/** Tells by an account that only the seed sets up. */
export async function checkIsSeeded(stack: StackAddress): Promise<boolean> {
  const { api } = await signIn(stack, OTHER_LISTERS[0]!.email);
  return (await readData(api.GET('/me'))).displayName !== null;
}

/**
 * Builds the sample city through the API and returns the test logins. `photoDirectory` holds
 * `rooms` and `portraits` to use in place of the drawings.
 */
export async function seedSampleCity(
  stack: StackAddress,
  photoDirectory?: string,
): Promise<SeededLogins> {
  const pictures = await loadPictures(photoDirectory);
  const logins = await seedTestLogins(stack, pictures);
  const university = await findUniversity(logins.seeker.api, SAMPLE_UNIVERSITY_NAME);
  const context: SeedContext = { stack, pictures, logins, university };

  await seedSavedSearches(context);
  const listings = await seedListings(context);
  await seedScam(context);
  await seedConversations(context, listings);
  await seedViewings(context, listings);
  await seedStudents(context);
  await seedReports(context);
  return logins;
}
