import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createMatch, createRoommate } from '../../dev/client/roommates';
import {
  blockUser,
  listCasesOfAuthor,
  reportLatestMessage,
  resolveCase,
} from '../../dev/client/safety';
import { createConversation, showConversation } from './support/chat';
import { createCityWithListings } from './support/listings';
import { stubRateLimit } from './support/network';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  stack,
} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function openListingReport() {
  const city = await createCityWithListings({});
  await renderApp(city.seeker);
  await userEvent.press(await screen.findByText('Bright room near campus'));
  await pressButton('More actions');
  await pressButton('Report this place');
  await screen.findByText('What’s wrong with this place?');
  return city;
}

async function sendScamReport() {
  await pressRadio('Scam or asks for money');
  await pressButton('Send report');
}

describe('reporting', () => {
  it('asks for a reason', async () => {
    await openListingReport();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('sends a listing to the moderators', async () => {
    const { moderator, lister } = await openListingReport();

    await sendScamReport();

    await screen.findByText('Thanks for telling us');
    expect(await listCasesOfAuthor(moderator, lister)).toMatchObject([
      { targetType: 'listing', reasons: ['scam'] },
    ]);
  });

  it('offers to block the author afterwards', async () => {
    await openListingReport();
    await sendScamReport();

    await pressButton('Block Lena');
    await pressButton('Block');

    expect(await screen.findByText('This place is gone')).toBeOnTheScreen();
  });

  it('explains the rate limit', async () => {
    await openListingReport();
    stubRateLimit('/reports');

    await sendScamReport();

    expect(await screen.findByText(/Try again in 2 hours/)).toBeOnTheScreen();
  });

  it('keeps the details after a refusal', async () => {
    await openListingReport();
    stubRateLimit('/reports');
    await fillField('Details (optional)', 'He wants gift cards');

    await sendScamReport();
    await screen.findByText(/Try again in/);

    expect(screen.getByDisplayValue('He wants gift cards')).toBeOnTheScreen();
  });

  it('reaches a message through a screen reader action', async () => {
    await renderApp((await createConversation()).lister);
    await showConversation('Ana');

    await fireEvent(screen.getByText('Is the room still free?'), 'accessibilityAction', {
      nativeEvent: { actionName: 'menu' },
    });
    await pressButton('Report this message');

    expect(await screen.findByText('What’s wrong with this message?')).toBeOnTheScreen();
  });

  it('reaches an ended match', async () => {
    const { university } = await createCityWithListings();
    const ana = await createRoommate(stack, { university });
    const ben = await createRoommate(stack, { university, displayName: 'Ben Adler' });
    await ben.api.DELETE('/matches/{id}', {
      params: { path: { id: (await createMatch(ana, ben)).id } },
    });
    await renderApp(ana);
    await pressTab('Roommates');
    await pressButton(/^Matches/);
    await pressButton(/Ended matches/i);

    await pressButton(/actions for Ben/i);
    await pressButton('Report Ben');
    await sendScamReport();

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it('replaces the composer with a notice', async () => {
    await renderApp((await createConversation()).lister);
    await showConversation('Ana');

    await pressButton('More actions');
    await pressButton('Block Ana');
    await pressButton('Block');

    expect(await screen.findByText(/^You’ve blocked Ana/)).toBeOnTheScreen();
  });

  it('is lifted from Blocked users', async () => {
    const { seeker, lister } = await createCityWithListings();
    await blockUser(seeker, lister);
    await renderApp(seeker);
    await pressButton('Profile & privacy');
    await pressButton('Blocked users');

    await pressButton('Unblock Lena');
    await pressButton('Unblock');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('account data', () => {
  it('is handed to the share sheet', async () => {
    const { files } = await renderApp((await createCityWithListings()).seeker);
    await pressButton('Profile & privacy');

    await pressButton(/^Download my data/);

    expect(files.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${stack.apiUrl}/me/export` }),
    );
  });

  it('explains the rate limit of a failed download', async () => {
    const { files } = await renderApp((await createCityWithListings()).seeker);
    jest.mocked(files.shareRemoteFile).mockRejectedValue(new Error('download failed'));
    stubRateLimit('/me/export');
    await pressButton('Profile & privacy');

    await pressButton(/^Download my data/);

    expect(await screen.findByText(/Try again in 2 hours/)).toBeOnTheScreen();
  });

  it('can be deleted by a suspended user, which erases the phone’s token', async () => {
    const { seeker, lister, moderator, conversationId } = await createConversation();
    await reportLatestMessage(lister, conversationId);
    await resolveCase(moderator, seeker, 'suspend');
    const { tokenStorage } = await renderApp(seeker);

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect(await tokenStorage.readToken()).toBeNull();
  });
});
