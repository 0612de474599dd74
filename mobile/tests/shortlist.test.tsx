import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { sendMessages } from '../../dev/client/chat';
import { createMatch, createRoommate } from '../../dev/client/roommates';
import { listShortlistEntries, shortlistListing } from '../../dev/client/searches';
import { showChats } from './support/chat';
import { createCityWithListings } from './support/listings';
import { pressButton, renderApp, stack } from './support/renderApp';

async function createPairWithFlat() {
  const { university, listings } = await createCityWithListings({
    type: 'flat',
    title: 'Garden flat',
    priceMonthly: 90_000,
  });
  const [ana, ben] = await Promise.all([
    createRoommate(stack, { university }),
    createRoommate(stack, { university, displayName: 'Ben Ito' }),
  ]);
  const match = await createMatch(ana, ben);
  await sendMessages(stack, ben, match.conversationId, 'Shall we look for a flat?');
  return { ana, ben, matchId: match.id, listingId: listings[0]!.id };
}

async function showShortlist() {
  await showChats();
  await pressButton(/^Ben, /);
  await pressButton(/^Our shortlist/);
}

describe('shortlist', () => {
  it('adds a listing from its menu', async () => {
    const { ana, ben, matchId, listingId } = await createPairWithFlat();
    await renderApp(ana);
    await pressButton(/Garden flat/);

    await pressButton('More actions');
    await pressButton('Shortlist with Ben');

    await screen.findByText('Added. Ben can vote on it now.');
    expect(await listShortlistEntries(ben, matchId)).toMatchObject([
      { listing: { id: listingId } },
    ]);
  });

  it('withdraws a vote that is pressed again', async () => {
    const { ana, matchId, listingId } = await createPairWithFlat();
    await shortlistListing(ana, matchId, listingId);
    await renderApp(ana);
    await showShortlist();

    await userEvent.press(
      await screen.findByRole('checkbox', { name: /^Vote yes/, checked: true }),
    );

    await waitFor(async () =>
      expect(await listShortlistEntries(ana, matchId)).toMatchObject([{ own: { vote: null } }]),
    );
  });

  it('removes an entry after confirmation', async () => {
    const { ana, ben, matchId, listingId } = await createPairWithFlat();
    await shortlistListing(ben, matchId, listingId);
    await renderApp(ana);
    await showShortlist();

    await pressButton('Remove from shortlist: Garden flat');
    await pressButton('Remove');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it('ends on screen when the partner unmatches', async () => {
    const { ana, ben, matchId } = await createPairWithFlat();
    await renderApp(ana);
    await showShortlist();
    await screen.findByText('No places yet');

    await ben.api.DELETE('/matches/{id}', { params: { path: { id: matchId } } });

    expect(await screen.findByText('This shortlist has ended')).toBeOnTheScreen();
  });
});
