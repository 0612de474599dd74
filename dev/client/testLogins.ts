import { readData } from './api.ts';
import type { StackAddress } from './devService.ts';
import {
  completeOnboarding,
  findUniversity,
  signIn,
  type SignedInUser,
  type UserProfile,
} from './users.ts';

export const SAMPLE_UNIVERSITY_NAME = 'RWTH Aachen University';

export interface TestLogin extends Omit<UserProfile, 'university'> {
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  seeker: {
    email: 'mia@semestead.example',
    displayName: 'Mia Keller',
    description: 'student',
    roles: ['seeker'],
  },
  studentLister: {
    email: 'hanna@semestead.example',
    displayName: 'Hanna Vogt',
    description: 'student with a room',
    roles: ['seeker', 'lister'],
  },
  landlord: {
    email: 'jonas@semestead.example',
    displayName: 'Jonas Brandt',
    description: 'landlord',
    roles: ['lister'],
  },
  moderator: {
    email: 'noor@semestead.example',
    displayName: 'Noor Haddad',
    description: 'moderator',
    roles: ['seeker', 'moderator'],
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;

/** Signs in with an emailed code like any user. The first call sets the account up, in Aachen. */
export async function signInTestLogin(
  stack: StackAddress,
  login: TestLogin,
): Promise<SignedInUser> {
  const user = await signIn(stack, login.email);
  const account = await readData(user.api.GET('/me'));
  const hasAllRoles = login.roles.every((role) => account.roles.includes(role));
  if (account.displayName === null || !hasAllRoles) {
    const university = await findUniversity(user.api, SAMPLE_UNIVERSITY_NAME);
    await completeOnboarding(stack, user, { ...login, university });
  }
  return user;
}
