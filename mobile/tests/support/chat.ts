import { screen } from '@testing-library/react-native';

import { startConversation } from '../../../dev/client/chat';
import { createCityWithListings } from './listings';
import { fillField, pressButton, pressTab, stack } from './renderApp';

/** The seeker Ana has asked the lister Lena "Is the room still free?". */
export async function createConversation() {
  const { listings, ...city } = await createCityWithListings({});
  const listingId = listings[0]!.id;
  const conversationId = await startConversation(stack, city.seeker, listingId);
  return { ...city, listingId, conversationId };
}

export async function showChats() {
  await pressTab(/^Chats/);
}

export async function showConversation(otherName: string) {
  await showChats();
  await pressButton(new RegExp(`^${otherName}, `));
  await screen.findByText('Today');
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}
