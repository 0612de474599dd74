// A model-written sample scam.

import { sendMessages, startConversation } from '../client/chat.ts';
import { approveListing, createPendingListing } from '../client/listings.ts';
import { uploadMedia } from '../client/media.ts';
import type { SeedContext } from './context.ts';
import { shrinkPhoto } from './pictures/copies.ts';
import { seedPerson } from './users.ts';

export const SCAM_LISTING_TITLE = 'Designer room in the centre';

/** Leaves a warning in the seeker's chats, and a queue item with each type of risk signal. */
export async function seedScam(context: SeedContext): Promise<void> {
  const { stack, university, logins, pictures } = context;
  const scammer = await seedPerson(context, {
    email: 'marcus@mail.example',
    displayName: 'Marcus Reed',
    roles: ['lister'],
  });
  const { id } = await createPendingListing(stack, scammer, university, {
    title: SCAM_LISTING_TITLE,
  });
  await approveListing(logins.moderator, id);

  const conversationId = await startConversation(
    stack,
    logins.seeker,
    id,
    'Could I see the room on Monday?',
  );
  await sendMessages(
    stack,
    scammer,
    conversationId,
    'Many people are asking. Please transfer the deposit before the viewing, and it’s yours.',
  );

  // The cover of the student lister's room.
  const copiedPhoto = await shrinkPhoto(await pictures.getRoom('bedroom', 0));
  await scammer.api.PATCH('/listings/{id}', {
    params: { path: { id } },
    body: {
      priceMonthly: 17_000,
      description:
        'Fully furnished, all bills included. I work abroad, so I’ll send the keys by post.',
      photoKeys: [await uploadMedia(scammer, 'listing', copiedPhoto)],
    },
  });
}
