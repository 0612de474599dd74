// Model-written sample viewings and enquiries.

import { readData } from '../client/api.ts';
import { startConversation } from '../client/chat.ts';
import { askAvailability, bookViewing, getViewingTime, offerViewing } from '../client/viewings.ts';
import type { SeedContext } from './context.ts';
import type { SeededListing } from './listings.ts';
import { seedPerson } from './users.ts';

/** Builds on the conversations of `seedConversations`. */
export async function seedViewings(context: SeedContext, listings: SeededListing[]): Promise<void> {
  const { stack, logins } = context;
  const findListing = (title: string): SeededListing =>
    listings.find((listing) => listing.title === title)!;

  // The seeker has an offer to choose from, of which another enquirer has taken the first time.
  const room = findListing('Bright room in a flat of three');
  const body = { listingId: room.id };
  const { id: conversationId } = await readData(logins.seeker.api.POST('/conversations', { body }));
  const times = [getViewingTime(2), getViewingTime(3), getViewingTime(4, 10)];
  await offerViewing(room.owner, conversationId, { times });

  const enquirer = await seedPerson(context, {
    email: 'camille@mail.example',
    displayName: 'Camille Moreau',
    roles: ['seeker'],
    portrait: ['curly', 1],
  });
  const question = 'Hello! I’m still in Lyon. Could you show me the room by video?';
  const videoOffer = await offerViewing(
    room.owner,
    await startConversation(stack, enquirer, room.id, question),
    { mode: 'video', videoUrl: 'https://meet.example/bright-room', times },
  );
  await bookViewing(enquirer, videoOffer);

  await askAvailability(stack, findListing('Two-room flat for two students').id);
}
