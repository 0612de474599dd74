import pMap from 'p-map';

import type { StackAddress } from '../client/devService.ts';
import { uploadMedia } from '../client/media.ts';
import { signInTestLogin, TEST_LOGINS, type TestLoginName } from '../client/testLogins.ts';
import { createUser, type SignedInUser, type UserProfile } from '../client/users.ts';
import type { SeedContext, SeededLogins } from './context.ts';
import type { Pictures } from './pictures/index.ts';
import type { HairStyle } from './pictures/portraits.ts';

/** The arguments of `Pictures.getPortrait`. */
export type Portrait = [hairStyle: HairStyle, variant: number];

export interface SamplePerson extends Omit<UserProfile, 'university'> {
  email: string;
  portrait?: Portrait;
}

const LOGIN_PORTRAITS: Record<TestLoginName, Portrait> = {
  seeker: ['long', 0],
  studentLister: ['bun', 2],
  landlord: ['short', 5],
  moderator: ['bob', 4],
};

async function setAvatar(
  user: SignedInUser,
  pictures: Pictures,
  portrait: Portrait,
): Promise<void> {
  const avatarKey = await uploadMedia(user, 'avatar', await pictures.getPortrait(...portrait));
  await user.api.PATCH('/me', { body: { avatarKey } });
}

export async function seedTestLogins(
  stack: StackAddress,
  pictures: Pictures,
): Promise<SeededLogins> {
  const names = Object.keys(TEST_LOGINS) as TestLoginName[];
  const entries = await pMap(names, async (name) => {
    const user = await signInTestLogin(stack, TEST_LOGINS[name]);
    await setAvatar(user, pictures, LOGIN_PORTRAITS[name]);
    return [name, user] as const;
  });
  return Object.fromEntries(entries) as SeededLogins;
}

export async function seedPerson(
  context: SeedContext,
  person: SamplePerson,
): Promise<SignedInUser> {
  const user = await createUser(context.stack, { ...person, university: context.university });
  if (person.portrait) {
    await setAvatar(user, context.pictures, person.portrait);
  }
  return user;
}
