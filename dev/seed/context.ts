import type { StackAddress } from '../client/devService.ts';
import type { TestLoginName } from '../client/testLogins.ts';
import type { SignedInUser, University } from '../client/users.ts';
import type { Pictures } from './pictures/index.ts';

/** The number of sample records that are created at once. */
export const SEED_CONCURRENCY = 4;

export type SeededLogins = Record<TestLoginName, SignedInUser>;

/** What each area of the seed builds on. */
export interface SeedContext {
  stack: StackAddress;
  pictures: Pictures;
  logins: SeededLogins;
  university: University;
}
