import type { StackAddress } from '../client/devService.ts';
import { signInTestLogin, TEST_LOGINS, type TestLoginName } from '../client/testLogins.ts';
import type { SignedInUser } from '../client/users.ts';

export type SeededLogins = Record<TestLoginName, SignedInUser>;

export async function seedTestLogins(stack: StackAddress): Promise<SeededLogins> {
  const entries = Object.entries(TEST_LOGINS).map(async ([name, login]) => [
    name,
    await signInTestLogin(stack, login),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
