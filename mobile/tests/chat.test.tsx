import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listMessageBodies, openChatSocket, sendMessages } from '../../dev/client/chat';
import { createUser } from '../../dev/client/users';
import * as bubbleModule from '../src/screens/Conversation/MessageBubble';
import { endSession, startSession } from '../src/stores/sessionLifecycle';
import { createConversation, sendText, showChats, showConversation } from './support/chat';
import { createCityWithListings } from './support/listings';
import { fillField, pressButton, renderApp, restartApp, stack } from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Returns them oldest first. The list is inverted. */
function listShownTexts(pattern: RegExp) {
  return screen
    .getAllByText(pattern)
    .map((element) => element.props.children)
    .reverse();
}

describe('Chats', () => {
  it('counts a new message on the tab', async () => {
    const { seeker, lister, conversationId } = await createConversation();
    await renderApp(lister);
    await screen.findByRole('tab', { name: 'Chats, 1 unread' });

    await sendMessages(stack, seeker, conversationId, 'Hello?');

    expect(await screen.findByRole('tab', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
  });

  it('clears the count once the conversation is read', async () => {
    await renderApp((await createConversation()).lister);
    await screen.findByRole('tab', { name: 'Chats, 1 unread' });

    await showConversation('Ana');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('lists a conversation whose first message is still queued', async () => {
    const { seeker } = await createCityWithListings({});
    const services = await renderApp(seeker);
    await userEvent.press(await screen.findByText('Bright room near campus'));
    await pressButton('Message Lena');
    await screen.findByText('Say hello to Lena');
    await act(() => services.setOnline(false));
    await sendText('Hello');

    await pressButton('Back');
    await pressButton('Back');
    await showChats();

    expect(await screen.findByText('Queued: Hello')).toBeOnTheScreen();
  });

  it('leaves chats about places out of the roommate filter', async () => {
    await renderApp((await createConversation()).seeker);
    await showChats();
    await screen.findByText('You: Is the room still free?');

    await userEvent.press(screen.getByRole('radio', { name: 'Roommates' }));

    expect(await screen.findByText('No roommate chats')).toBeOnTheScreen();
  });
});

describe('a conversation', () => {
  it('shows the messages that arrived in the background once and in order', async () => {
    const { seeker, lister, conversationId } = await createConversation();
    const services = await renderApp(seeker);
    await showConversation('Lena');
    await act(() => services.setForeground(false));
    await sendMessages(stack, lister, conversationId, 'Reply 1', 'Reply 2');

    await act(() => services.setForeground(true));

    await screen.findByText('Reply 2');
    expect(listShownTexts(/^Reply/)).toEqual(['Reply 1', 'Reply 2']);
  });

  it('renders no message again for presence or typing', async () => {
    const { seeker, lister, conversationId } = await createConversation();
    const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
    await renderApp(lister);
    await showConversation('Ana');
    await screen.findByText(/^Last seen/);
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();

    const socket = await openChatSocket(stack, seeker);
    await screen.findByText('Online');
    socket.sendEvent({ type: 'typing', conversationId });
    await screen.findByText('Ana is typing…');
    socket.close();

    expect(renderBubble).not.toHaveBeenCalled();
  });

  it('keeps a draft over a restart', async () => {
    const services = await renderApp((await createConversation()).seeker);
    await showConversation('Lena');
    await fillField('Message', 'Half a thought');

    await restartApp(services);
    await showConversation('Lena');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('sends 2,000 emoji', async () => {
    const { seeker, conversationId } = await createConversation();
    const body = '🏠'.repeat(2000);
    await renderApp(seeker);
    await showConversation('Lena');

    await sendText(body);

    await waitFor(async () =>
      expect(await listMessageBodies(seeker, conversationId)).toContain(body),
    );
  });

  it('refuses 2,001 emoji and says by how much', async () => {
    await renderApp((await createConversation()).seeker);
    await showConversation('Lena');

    await fillField('Message', '🏠'.repeat(2001));

    expect(await screen.findByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('discards a message that the server refused', async () => {
    await renderApp((await createConversation()).seeker);
    await showConversation('Lena');
    await sendText('A NUL \0 character');

    await pressButton('Delete');
    await pressButton('Delete message');

    await waitFor(() => expect(screen.queryByText(/A NUL/)).not.toBeOnTheScreen());
  });

  it('says that its listing was removed', async () => {
    const { seeker, lister, listingId } = await createConversation();
    await lister.api.DELETE('/listings/{id}', { params: { path: { id: listingId } } });
    await renderApp(seeker);

    await showConversation('Lena');

    expect(screen.getByText('This listing was removed')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('leaves the next account no message, draft or outbox', async () => {
    const { seeker, university } = await createConversation();
    const nextUser = await createUser(stack, { university });
    const services = await renderApp(seeker);
    await showConversation('Lena');
    await act(() => services.setOnline(false));
    await sendText('Secret in the outbox');
    await fillField('Message', 'Secret in a draft');

    await act(() => endSession(services));
    await act(() => services.setOnline(true));
    await act(() => startSession(services, { token: nextUser.token, userId: nextUser.id }));

    await showChats();
    await screen.findByText('No chats yet');
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toMatch(/Secret|Is the room still free/);
  });
});
