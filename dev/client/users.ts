import { createApiClient, readData, type ApiClient, type Schemas } from './api.ts';
import {
  captureCode,
  grantModerator,
  importTestUniversity,
  type StackAddress,
} from './devService.ts';

export type University = Schemas['University'];

export interface SignedInUser {
  id: string;
  email: string;
  token: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

export interface UserProfile {
  displayName: string;
  roles: Schemas['Role'][];
  /** Also gives the user's city. */
  university: University;
}

export function generateEmail(domain = 'mail.example'): string {
  return `user-${Math.random().toString(36).slice(2, 12)}@${domain}`;
}

/** Signs in with an emailed code. A new account has not been through onboarding. */
export async function signIn(stack: StackAddress, email = generateEmail()): Promise<SignedInUser> {
  const api = createApiClient(stack.apiUrl);
  const code = await captureCode(stack, email, () => api.POST('/auth/start', { body: { email } }));
  const { token, user } = await readData(api.POST('/auth/verify', { body: { email, code } }));
  return { id: user.id, email, token, api: createApiClient(stack.apiUrl, token) };
}

export async function completeOnboarding(
  stack: StackAddress,
  user: SignedInUser,
  { displayName, roles, university }: UserProfile,
): Promise<void> {
  await user.api.PATCH('/me', {
    body: {
      displayName,
      roles: roles.filter((role) => role !== 'moderator'),
      universityId: roles.includes('seeker') ? university.id : null,
      cityId: university.city.id,
    },
  });
  if (roles.includes('moderator')) {
    await grantModerator(stack, user.email);
  }
}

export type UserOptions = Partial<UserProfile> & { university: University; email?: string };

/** Creates a user who has been through onboarding, by default as a seeker. */
export async function createUser(stack: StackAddress, options: UserOptions): Promise<SignedInUser> {
  const user = await signIn(stack, options.email);
  await completeOnboarding(stack, user, {
    displayName: 'Ana Silva',
    roles: ['seeker'],
    ...options,
  });
  return user;
}

export async function findUniversity(api: ApiClient, query: string): Promise<University> {
  const { items } = await readData(api.GET('/universities', { params: { query: { query } } }));
  if (!items[0]) {
    throw new Error(`no university matches query "${query}"`);
  }
  return items[0];
}

/** Creates a university in a new city, so that a test sees no other test's listings. */
export async function createUniversity(stack: StackAddress): Promise<University> {
  const [name, { api }] = await Promise.all([importTestUniversity(stack), signIn(stack)]);
  return findUniversity(api, name);
}
