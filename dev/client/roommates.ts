import { readData, type Schemas } from './api.ts';
import { captureCode, type StackAddress } from './devService.ts';
import { uploadMedia } from './media.ts';
import { createUser, generateEmail, type SignedInUser, type UserOptions } from './users.ts';

export type ProfileFields = Partial<Schemas['OwnRoommateProfile']>;

/** Verifies with an emailed code, sent to a new address at the user's university. */
export async function verifyStudent(stack: StackAddress, user: SignedInUser): Promise<void> {
  const { university } = await readData(user.api.GET('/me'));
  const email = generateEmail(university?.emailDomains[0]);
  const code = await captureCode(stack, email, () =>
    user.api.POST('/student/code', { body: { email } }),
  );
  await user.api.POST('/student/confirm', { body: { code } });
}

export async function submitLetter(user: SignedInUser, letter: Blob): Promise<void> {
  const documentKey = await uploadMedia(user, 'proof', letter);
  await user.api.POST('/student/document', { body: { documentKey } });
}

/** Returns the id of the queue item for the student's letter. */
async function findLetterId(moderator: SignedInUser, userId: string): Promise<string> {
  const params = { query: { limit: 100 } };
  const queue = await readData(moderator.api.GET('/moderation/verifications/students', { params }));
  const item = queue.items.find((candidate) => candidate.userId === userId);
  if (!item) {
    throw new Error(`user ${userId} has no pending letter`);
  }
  return item.id;
}

export async function rejectLetter(
  moderator: SignedInUser,
  student: SignedInUser,
  reason: string,
): Promise<void> {
  const params = { path: { id: await findLetterId(moderator, student.id) } };
  await moderator.api.POST('/moderation/verifications/{id}/reject', { params, body: { reason } });
}

/** Returns the month that lies `monthCount` months ahead, such as "2027-04". */
function getMonthAhead(monthCount: number): string {
  const now = new Date();
  const month = new Date(Date.UTC(now.getFullYear(), now.getMonth() + monthCount));
  return month.toISOString().slice(0, 7);
}

/** By default a tidy early riser with a budget of 400 to 600. */
export async function saveProfile(user: SignedInUser, fields: ProfileFields = {}): Promise<void> {
  await user.api.PUT('/me/roommate-profile', {
    body: {
      budgetMin: 40_000,
      budgetMax: 60_000,
      moveIn: getMonthAhead(3),
      schedule: 'early',
      cleanliness: 4,
      smoking: 'no',
      pets: 'ok',
      partyLevel: 2,
      active: true,
      ...fields,
    },
  });
}

/** Creates a verified student with an active profile. */
export async function createRoommate(
  stack: StackAddress,
  options: UserOptions,
  fields?: ProfileFields,
): Promise<SignedInUser> {
  const user = await createUser(stack, options);
  await verifyStudent(stack, user);
  await saveProfile(user, fields);
  return user;
}

export function likeStudent(
  user: SignedInUser,
  target: SignedInUser,
): Promise<Schemas['SwipeResult']> {
  return readData(user.api.POST('/swipes', { body: { toId: target.id, liked: true } }));
}

/** Creates a match whose sheet both users have seen. */
export async function createMatch(
  first: SignedInUser,
  second: SignedInUser,
): Promise<Schemas['Match']> {
  await likeStudent(second, first);
  const match = (await likeStudent(first, second)).match!;
  const params = { path: { id: match.id } };
  await Promise.all([first, second].map(({ api }) => api.POST('/matches/{id}/seen', { params })));
  return match;
}
