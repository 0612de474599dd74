import { readData, type Schemas } from './api.ts';
import type { SignedInUser } from './users.ts';

export async function blockUser(blocker: SignedInUser, blocked: SignedInUser): Promise<void> {
  await blocker.api.PUT('/blocks/{userId}', { params: { path: { userId: blocked.id } } });
}

export async function reportTarget(
  reporter: SignedInUser,
  targetType: Schemas['ReportTargetType'],
  targetId: string,
  fields: Partial<Schemas['ReportRequest']> = {},
): Promise<void> {
  await reporter.api.POST('/reports', {
    body: { targetType, targetId, reason: 'scam', ...fields },
  });
}

export async function reportLatestMessage(
  reporter: SignedInUser,
  conversationId: string,
  fields?: Partial<Schemas['ReportRequest']>,
): Promise<void> {
  const params = { path: { id: conversationId } };
  const { lastMessage } = await readData(reporter.api.GET('/conversations/{id}', { params }));
  await reportTarget(reporter, 'message', lastMessage!.id, fields);
}

/** Returns the open cases about one user. All tests of a run share the queue. */
export async function listCasesOfAuthor(
  moderator: SignedInUser,
  author: SignedInUser,
): Promise<Schemas['ReportCase'][]> {
  const params = { query: { limit: 100 } };
  const { items } = await readData(moderator.api.GET('/moderation/reports', { params }));
  return items.filter(({ authorId }) => authorId === author.id);
}

/** Returns the university requests for one city. All tests of a run share the queue. */
export async function listRequestsOfCity(
  moderator: SignedInUser,
  cityId: string,
): Promise<Schemas['UniversityRequest'][]> {
  const params = { query: { limit: 100 } };
  const { items } = await readData(
    moderator.api.GET('/moderation/university-requests', { params }),
  );
  return items.filter(({ city }) => city.id === cityId);
}

/** Resolves the oldest open case about `author`. */
export async function resolveCase(
  moderator: SignedInUser,
  author: SignedInUser,
  action: Schemas['ReportResolution'],
  reason = 'Asking for money before a viewing and a contract isn’t allowed.',
): Promise<void> {
  const [reportCase] = await listCasesOfAuthor(moderator, author);
  const params = { path: { id: reportCase!.id } };
  await moderator.api.POST('/moderation/reports/{id}/resolve', {
    params,
    body: { action, reason },
  });
}
