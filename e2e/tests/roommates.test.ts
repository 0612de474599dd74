import { waitForCode } from '../../dev/client/devService.ts';
import {
  createMatch,
  createRoommate,
  likeStudent,
  submitLetter,
  type ProfileFields,
} from '../../dev/client/roommates.ts';
import { generateEmail, type SignedInUser } from '../../dev/client/users.ts';
import { getButton, openApp } from '../support/app.ts';
import { test as baseTest, expect } from '../support/fixtures.ts';
import { PDF_FILE } from '../support/listingEditor.ts';
import { openQueue } from '../support/moderation.ts';
import { failRequests } from '../support/network.ts';
import { dragTopCard, getTopCard, openNearbyDeck, openRoommatesTab } from '../support/roommates.ts';

interface RoommateFixtures {
  /** A verified student with a budget of 400 to 600. */
  ana: SignedInUser;
  /** Creates a student at Ana's university, by default with Ana's answers. */
  createBen: (fields?: ProfileFields) => Promise<SignedInUser>;
}

const test = baseTest.extend<RoommateFixtures>({
  async ana({ stack, university }, use) {
    await use(await createRoommate(stack, { university }));
  },
  async createBen({ stack, university }, use) {
    await use((fields) => createRoommate(stack, { university, displayName: 'Ben Adler' }, fields));
  },
});

test('acceptance 5: budgets 400 to 600 and 500 to 700 with equal answers score 85', async ({
  page,
  ana,
  createBen,
}) => {
  await createBen({ budgetMin: 50_000, budgetMax: 70_000 });

  await openNearbyDeck(page, ana);

  await expect(getTopCard(page)).toContainText('Ben');
  await expect(getTopCard(page).getByLabel('Compatibility 85 out of 100')).toHaveText('85');
});

test('acceptance 6: a mutual like shows both the match sheet, which opens the conversation', async ({
  page,
  otherPage,
  ana,
  createBen,
}) => {
  const ben = await createBen();
  await Promise.all([openNearbyDeck(page, ana), openNearbyDeck(otherPage, ben)]);

  await getButton(page, 'Like').click();
  await expect(page.getByText('No more students for now')).toBeVisible();
  await getButton(otherPage, 'Like').click();

  for (const [phone, otherName] of [
    [page, 'Ben'],
    [otherPage, 'Ana'],
  ] as const) {
    await expect(phone.getByRole('dialog')).toContainText(`You and ${otherName}`);
    await getButton(phone, 'Say hello').click();
    await expect(phone.getByRole('textbox', { name: 'Message' })).toBeVisible();
  }
});

test('acceptance 10: a budget for matches only is not on a stranger’s card', async ({
  page,
  otherPage,
  ana,
  createBen,
}) => {
  await openNearbyDeck(otherPage, await createBen());
  await getButton(otherPage, 'Who you see').click();
  await getButton(otherPage, 'Edit your roommate profile').click();
  await getButton(otherPage, 'Monthly budget, visible to: Everyone').click();
  await otherPage.getByRole('radio', { name: 'Matches only' }).click();
  await getButton(otherPage, 'Save').click();
  await expect(otherPage.getByText('Profile saved.')).toBeVisible();

  await openNearbyDeck(page, ana);

  await expect(getTopCard(page)).toContainText('Ben');
  await expect(getTopCard(page)).toContainText('Some answers are private');
  await expect(getTopCard(page)).not.toContainText('€');
});

test('a match made while the app was closed shows at the next start', async ({
  page,
  ana,
  createBen,
}) => {
  const ben = await createBen();
  await likeStudent(ana, ben);
  await likeStudent(ben, ana);

  await openApp(page, ana);

  await expect(page.getByRole('dialog')).toContainText('You and Ben');
});

test('dragging a card to the right likes it', async ({ page, ana, createBen }) => {
  await likeStudent(await createBen(), ana);
  await openNearbyDeck(page, ana);

  await dragTopCard(page, 170);
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toContainText('It’s a match');
});

test('a card whose swipe fails returns to the deck', async ({ page, ana, createBen }) => {
  await createBen();
  await openNearbyDeck(page, ana);
  await failRequests(page, '/swipes');

  await getButton(page, 'Like').click();

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
});

test('unmatching removes the match from the other phone', async ({ page, ana, createBen }) => {
  const ben = await createBen();
  const { id } = await createMatch(ana, ben);
  await openRoommatesTab(page, ana);
  await getButton(page, 'Matches, 1').click();
  await expect(getButton(page, 'More actions for Ben')).toBeVisible();

  await ben.api.DELETE('/matches/{id}', { params: { path: { id } } });

  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('a new student verifies, creates a profile and reaches the deck', async ({
  page,
  stack,
  university,
  seeker,
  createBen,
}) => {
  await createBen();
  const email = generateEmail(university.emailDomains[0]);
  await openRoommatesTab(page, seeker);

  await getButton(page, 'Verify that I’m a student').click();
  await page.getByRole('textbox', { name: 'University email' }).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await waitForCode(stack, email));
  await getButton(page, 'Done').click();
  await getButton(page, 'Create my profile').click();
  await page.getByRole('textbox', { name: 'From' }).fill('400');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('600');
  await page.getByRole('combobox', { name: 'Daily rhythm' }).selectOption('Early riser');
  await getButton(page, 'Save').click();

  await expect(getTopCard(page)).toContainText('Early riser');
});

test('a moderator’s approval of a letter verifies the student', async ({
  page,
  otherPage,
  moderator,
  createUser,
}) => {
  const student = await createUser({ displayName: 'Yuki Sato' });
  await submitLetter(student, new Blob([new Uint8Array(PDF_FILE.buffer)]));
  await openApp(page, moderator);

  await openQueue(page);
  await page.getByRole('radio', { name: 'Students' }).click();
  await page.getByRole('button', { name: 'Yuki Sato' }).click();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('Approved.')).toBeVisible();

  await openRoommatesTab(otherPage, student);
  await expect(otherPage.getByText('Introduce yourself')).toBeVisible();
});
