// Model-written sample reports.

import { sendMessages, startConversation } from '../client/chat.ts';
import { approveListing, createPendingListing } from '../client/listings.ts';
import { reportLatestMessage, reportTarget, resolveCase } from '../client/safety.ts';
import type { SignedInUser } from '../client/users.ts';
import type { SeedContext } from './context.ts';
import { seedPerson } from './users.ts';

/** Leaves three open cases, a suspended account and a request for a university. */
export async function seedReports(context: SeedContext): Promise<void> {
  const [scammer, spammer, firstReporter, secondReporter] = await Promise.all([
    seedPerson(context, {
      email: 'victor@mail.example',
      displayName: 'Victor Hale',
      roles: ['lister'],
    }),
    seedPerson(context, {
      email: 'rick@mail.example',
      displayName: 'Rick Stone',
      roles: ['seeker'],
    }),
    seedPerson(context, {
      email: 'ines@mail.example',
      displayName: 'Inês Costa',
      roles: ['seeker'],
    }),
    seedPerson(context, {
      email: 'tariq@mail.example',
      displayName: 'Tariq Noor',
      roles: ['seeker'],
    }),
  ]);
  const { stack, university, logins } = context;
  const { id } = await createPendingListing(stack, scammer, university, {
    title: 'Luxury studio, very cheap',
    type: 'studio',
    priceMonthly: 19_000,
    deposit: 90_000,
    description:
      'Fully furnished and right in the centre. Many people are interested, so be quick.',
  });
  await approveListing(logins.moderator, id);

  await reportTarget(firstReporter, 'listing', id, {
    details: 'He wants the deposit before I can see it.',
  });
  await reportTarget(secondReporter, 'listing', id, {
    reason: 'inaccurate',
    details: 'The same photo is on a hotel’s website.',
  });
  await seedChatReports(context, scammer, [firstReporter, secondReporter], id);

  const spamId = await startConversation(stack, spammer, id, 'Cheap essays, written for you!');
  await reportLatestMessage(scammer, spamId, { reason: 'spam' });
  await resolveCase(logins.moderator, spammer, 'suspend', 'Spam and advertising aren’t allowed.');

  // Keeps the listing out of the sample search.
  await scammer.api.POST('/listings/{id}/pause', { params: { path: { id } } });
  await secondReporter.api.POST('/university-requests', {
    body: { name: 'Aachen School of Design', cityId: university.city.id, website: 'asd.example' },
  });
}

async function seedChatReports(
  { stack }: SeedContext,
  scammer: SignedInUser,
  [firstReporter, secondReporter]: [SignedInUser, SignedInUser],
  listingId: string,
): Promise<void> {
  const firstId = await startConversation(
    stack,
    firstReporter,
    listingId,
    'Could I see it on Friday?',
  );
  await sendMessages(
    stack,
    scammer,
    firstId,
    'I’m working abroad at the moment.',
    'Wire me €900 today and I’ll send you the keys by post.',
  );
  await reportLatestMessage(firstReporter, firstId);

  const secondId = await startConversation(
    stack,
    secondReporter,
    listingId,
    'Are these your own photos?',
  );
  await sendMessages(stack, scammer, secondId, 'Stop asking questions or you’ll regret it.');
  await reportTarget(secondReporter, 'user', scammer.id, { reason: 'harassment' });
}
