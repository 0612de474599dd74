import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { readData } from '../../dev/client/api';
import { sendMessages, startConversation } from '../../dev/client/chat';
import { createDraftListing } from '../../dev/client/listings';
import { collectPushes } from '../../dev/client/push';
import { createUser, type SignedInUser } from '../../dev/client/users';
import type { PushPermission } from '../src/services/push';
import { createConversation, sendText, showConversation } from './support/chat';
import { createFakeServices } from './support/fakeServices';
import { createCityWithListings } from './support/listings';
import { pressButton, pressTab, renderApp, stack } from './support/renderApp';
import { createSeeker } from './support/users';

function renderWithPermission(user: SignedInUser, permission: PushPermission) {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  return renderApp(user, services);
}

async function openSettings(permission: PushPermission) {
  const user = await createSeeker();
  const services = await renderWithPermission(user, permission);
  await pressButton('Profile & privacy');
  await pressButton('Notifications');
  return { user, services };
}

describe('the notification permission', () => {
  async function sendFirstMessage() {
    const { seeker } = await createConversation();
    const services = await renderWithPermission(seeker, 'undetermined');
    await showConversation('Lena');
    await sendText('Hello');
    return services;
  }

  it('is explained after the first message, before the system asks', async () => {
    const { push } = await sendFirstMessage();

    await screen.findByText('Don’t miss a reply');

    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('is explained after a listing is published', async () => {
    const { lister, university } = await createCityWithListings();
    await createDraftListing(stack, lister, university);
    await renderWithPermission(lister, 'undetermined');
    await pressTab('My listings');
    await pressButton(/^Bright room/);
    await pressButton(/^Step \d, Proof/);
    await pressButton('Preview');

    await pressButton('Publish');

    expect(await screen.findByText('Don’t miss a reply')).toBeOnTheScreen();
  });

  it('registers the phone once it is granted', async () => {
    const { push } = await sendFirstMessage();

    await pressButton('Turn on notifications');

    await waitFor(() => expect(push.register).toHaveBeenCalled());
  });

  it('is not offered again after "Not now"', async () => {
    await sendFirstMessage();
    await pressButton('Not now');

    await sendText('Hello again');

    await screen.findByText('Hello again');
    expect(screen.queryByText('Don’t miss a reply')).not.toBeOnTheScreen();
  });

  it('links to the settings when it is denied', async () => {
    const { services } = await openSettings('denied');

    await pressButton('Open settings');

    expect(services.system.openAppSettings).toHaveBeenCalled();
  });
});

describe('notifications', () => {
  it('can be turned off by kind', async () => {
    const { user } = await openSettings('granted');

    await userEvent.press(await screen.findByRole('switch', { name: 'Matches' }));

    await waitFor(async () =>
      expect(await readData(user.api.GET('/me/notification-settings'))).toMatchObject({
        messages: true,
        matches: false,
      }),
    );
  });

  it('show no banner for the open conversation only', async () => {
    const { seeker, conversationId } = await createConversation();
    const { push } = await renderWithPermission(seeker, 'granted');
    await showConversation('Lena');
    const [receivePush] = push.onReceive.mock.lastCall!;

    const decisions = [conversationId, 'other'].map((id) =>
      receivePush({ type: 'message', conversationId: id }),
    );

    expect(decisions).toEqual([{ showsBanner: false }, { showsBanner: true }]);
  });

  it('open a conversation whose menu works although the covered screen had a sheet open', async () => {
    const { seeker, conversationId } = await createConversation();
    const { push } = await renderWithPermission(seeker, 'granted');
    await pressButton('Filters');
    await screen.findByLabelText('Rent from');
    const [tapPush] = push.onTap.mock.lastCall!;

    await act(() => tapPush({ type: 'message', conversationId }));
    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: 'Block Lena' })).toBeOnTheScreen();
  });

  it('of the previous account do not reach the phone', async () => {
    const { seeker, lister, university, listingId, conversationId } = await createConversation();
    const nextUser = await createUser(stack, { university });
    const nextConversationId = await startConversation(stack, nextUser, listingId);
    const services = createFakeServices();
    services.push.getPermission.mockResolvedValue('granted');
    const token = await services.push.register();
    await seeker.api.PUT('/me/push-token', { body: { token } });
    await renderApp(nextUser, services);
    await waitFor(() => expect(services.push.register).toHaveBeenCalledTimes(2));
    await act(() => services.setForeground(false));

    await sendMessages(stack, lister, conversationId, 'For the previous account');
    await sendMessages(stack, lister, nextConversationId, 'For the next account');

    const bodies: string[] = [];
    await waitFor(async () => {
      bodies.push(...(await collectPushes(stack, token)).map(({ body }) => body));
      expect(bodies).toContain('For the next account');
    });
    expect(bodies).not.toContain('For the previous account');
  });
});
