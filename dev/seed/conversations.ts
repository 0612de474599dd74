// Model-written sample conversations.

import pMap from 'p-map';

import { readData } from '../client/api.ts';
import { openChatSocket } from '../client/chat.ts';
import { uploadMedia } from '../client/media.ts';
import type { SignedInUser } from '../client/users.ts';
import type { SeedContext } from './context.ts';
import type { SeededListing } from './listings.ts';
import { seedPerson } from './users.ts';

const KITCHEN_PHOTO = Symbol('a photo of the kitchen');

type SampleMessage = [sender: 'enquirer' | 'lister', content: string | typeof KITCHEN_PHOTO];

interface SampleConversation {
  enquirer: SignedInUser;
  listingTitle: string;
  messages: SampleMessage[];
}

function listSamples(seeker: SignedInUser, otherSeeker: SignedInUser): SampleConversation[] {
  return [
    {
      enquirer: seeker,
      listingTitle: 'Sunny studio below the Lousberg',
      messages: [
        ['enquirer', 'Hello! Could I see the studio this week?'],
        ['lister', 'Sure. Thursday or Friday, after five?'],
        ['enquirer', 'Thursday works for me'],
      ],
    },
    {
      enquirer: otherSeeker,
      listingTitle: 'Two-room flat for two students',
      messages: [['enquirer', 'Good morning. Could my friend and I each have our own contract?']],
    },
    {
      enquirer: otherSeeker,
      listingTitle: 'Bright room in a flat of three',
      messages: [
        ['enquirer', 'Hi! I’m coming from Porto for a year. Can I register at this address?'],
      ],
    },
    {
      enquirer: seeker,
      listingTitle: 'Studio with its own kitchen, top floor',
      messages: [
        ['enquirer', 'Hello Jonas, is heating included in the rent?'],
        ['lister', 'Yes, and so is the internet.'],
        ['lister', 'The deposit is two months of rent.'],
      ],
    },
    {
      enquirer: seeker,
      listingTitle: 'Bright room in a flat of three',
      messages: [
        ['enquirer', 'Hi Hanna, I start at RWTH next term. Is the room still free?'],
        ['lister', 'It is! This is the kitchen you’d share with us.'],
        ['lister', KITCHEN_PHOTO],
        ['enquirer', 'That looks lovely. Could I come by?'],
        ['lister', 'How about Thursday at half past five?'],
      ],
    },
  ];
}

/** Each member has read what precedes their own last message. */
async function seedConversation(
  { stack, pictures }: SeedContext,
  { enquirer, messages }: SampleConversation,
  listing: SeededListing,
): Promise<void> {
  const body = { listingId: listing.id };
  const { id: conversationId } = await readData(enquirer.api.POST('/conversations', { body }));
  for (const [index, [role, content]] of messages.entries()) {
    const sender = role === 'enquirer' ? enquirer : listing.owner;
    const socket = await openChatSocket(stack, sender);
    if (index > 0) {
      socket.sendEvent({ type: 'read', conversationId, sequence: index });
    }
    if (content === KITCHEN_PHOTO) {
      const imageKey = await uploadMedia(sender, 'message', await pictures.getRoom('kitchen', 0));
      await socket.sendMessage(conversationId, '', imageKey);
    } else {
      await socket.sendMessage(conversationId, content);
    }
    socket.close();
  }
}

export async function seedConversations(
  context: SeedContext,
  listings: SeededListing[],
): Promise<void> {
  const otherSeeker = await seedPerson(context, {
    email: 'tiago@mail.example',
    displayName: 'Tiago Sousa',
    roles: ['seeker'],
    portrait: ['curly', 3],
  });
  await pMap(
    listSamples(context.logins.seeker, otherSeeker),
    (sample) => {
      const listing = listings.find(({ title }) => title === sample.listingTitle)!;
      return seedConversation(context, sample, listing);
    },
    // One at a time, so that Chats has the same order in every run.
    { concurrency: 1 },
  );
}
