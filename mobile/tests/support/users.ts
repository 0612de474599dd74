import { createUniversity, createUser, type SignedInUser } from '../../../dev/client/users';
import { stack } from './renderApp';

/** Creates a seeker in a city without listings. */
export async function createSeeker(): Promise<SignedInUser> {
  return createUser(stack, { university: await createUniversity(stack) });
}
