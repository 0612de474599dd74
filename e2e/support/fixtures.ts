import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Schemas } from '../../dev/client/api.ts';
import type { StackAddress } from '../../dev/client/devService.ts';
import {
  approveListing,
  createPendingListing,
  type ListingFields,
} from '../../dev/client/listings.ts';
import { getStackAddress } from '../../dev/client/stackAddress.ts';
import {
  createUniversity,
  createUser,
  type SignedInUser,
  type University,
  type UserOptions,
} from '../../dev/client/users.ts';

type ListingFactory = (fields?: ListingFields, owner?: SignedInUser) => Promise<Schemas['Listing']>;

interface Fixtures {
  stack: StackAddress;
  /** In a city that no other test uses. */
  university: University;
  /** Creates an onboarded user in the test's city: a seeker, unless `roles` says otherwise. */
  createUser: (options?: Partial<UserOptions>) => Promise<SignedInUser>;
  seeker: SignedInUser;
  lister: SignedInUser;
  moderator: SignedInUser;
  /** Publishes a room with one photo near the university. `owner` is `lister` by default. */
  createPendingListing: ListingFactory;
  /** Also has `moderator` approve it. */
  createActiveListing: ListingFactory;
  /** A second phone, which shares no storage with `page`. */
  otherPage: Page;
}

/** Lends `context` to a test, which fails if a page throws an uncaught error meanwhile. */
async function useWithoutPageErrors(
  context: BrowserContext,
  use: () => Promise<void>,
): Promise<void> {
  const pageErrors: Error[] = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await use();
  expect(pageErrors, 'uncaught errors in the app').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  stack: ({}, use) => use(getStackAddress()),
  async baseURL({}, use) {
    await use(getStackAddress().devServiceUrl);
  },
  context: ({ context }, use) => useWithoutPageErrors(context, () => use(context)),
  async otherPage({ browser }, use) {
    await using context = await browser.newContext();
    await useWithoutPageErrors(context, async () => use(await context.newPage()));
  },
  async university({ stack }, use) {
    await use(await createUniversity(stack));
  },
  async createUser({ stack, university }, use) {
    await use((options) => createUser(stack, { university, ...options }));
  },
  async seeker({ createUser }, use) {
    await use(await createUser());
  },
  async lister({ createUser }, use) {
    await use(await createUser({ displayName: 'Lena Roth', roles: ['lister'] }));
  },
  async moderator({ createUser }, use) {
    await use(await createUser({ displayName: 'Omar Aziz', roles: ['seeker', 'moderator'] }));
  },
  async createPendingListing({ stack, university, lister }, use) {
    await use((fields, owner = lister) => createPendingListing(stack, owner, university, fields));
  },
  async createActiveListing({ createPendingListing, moderator }, use) {
    await use(async (fields, owner) => {
      const { id } = await createPendingListing(fields, owner);
      return approveListing(moderator, id);
    });
  },
});

export { expect };
