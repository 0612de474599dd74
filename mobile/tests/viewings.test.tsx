import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { startConversation } from '../../dev/client/chat';
import { verifyStudent } from '../../dev/client/roommates';
import { createUser, type SignedInUser } from '../../dev/client/users';
import { askAvailability, bookViewing, offerViewing } from '../../dev/client/viewings';
import { createConversation, showConversation } from './support/chat';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  stack,
} from './support/renderApp';

async function openOfferForm() {
  const { lister } = await createConversation();
  await renderApp(lister);
  await showConversation('Ana');
  await pressButton('Offer a viewing');
}

async function openMyListings(lister: SignedInUser) {
  await renderApp(lister);
  await pressTab('My listings');
}

describe('viewing offer', () => {
  it('appears as a card after it is sent', async () => {
    await openOfferForm();

    await pressButton('Send times');

    expect(await screen.findByRole('button', { name: 'Withdraw offer' })).toBeOnTheScreen();
  });

  it('takes at most five times', async () => {
    await openOfferForm();

    for (let index = 0; index < 4; index++) {
      await pressButton('Add a time');
    }

    expect(screen.getByLabelText('Time 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a time' })).not.toBeOnTheScreen();
  });

  it('shows a link without https as an error at its field', async () => {
    await openOfferForm();
    await pressRadio('By video');
    await fillField('Video link', 'http://meet.example/room');

    await pressButton('Send times');

    expect(await screen.findByText(/^Paste just the link/)).toBeOnTheScreen();
  });

  it('explains a time that has passed', async () => {
    await openOfferForm();
    await fireEvent(await screen.findByLabelText('Day 1'), 'change', new Date(2020, 0, 1));

    await pressButton('Send times');

    expect(await screen.findByText(/^One of these times has passed/)).toBeOnTheScreen();
  });

  it('has no button for the seeker', async () => {
    await renderApp((await createConversation()).seeker);

    await showConversation('Lena');

    expect(screen.queryByRole('button', { name: 'Offer a viewing' })).not.toBeOnTheScreen();
  });
});

describe('viewing card', () => {
  it('opens the video link of a booked viewing', async () => {
    const { seeker, lister, conversationId } = await createConversation();
    const videoUrl = 'https://meet.example/room';
    await offerViewing(lister, conversationId, { mode: 'video', videoUrl });
    const services = await renderApp(seeker);
    await showConversation('Lena');

    await userEvent.press((await screen.findAllByRole('button', { name: /, Choose$/ }))[0]!);
    await pressButton('Join the call');

    expect(services.system.openWebPage).toHaveBeenCalledWith(videoUrl);
  });

  it('loses a time when another enquirer books it', async () => {
    const { seeker, lister, university, listingId, conversationId } = await createConversation();
    const otherSeeker = await createUser(stack, { university });
    const otherOffer = await offerViewing(
      lister,
      await startConversation(stack, otherSeeker, listingId),
    );
    await offerViewing(lister, conversationId);
    await renderApp(seeker);
    await showConversation('Lena');
    await screen.findAllByRole('button', { name: /, Choose$/ });

    const booking = bookViewing(otherSeeker, otherOffer);

    expect(await screen.findByText('Not free')).toBeOnTheScreen();
    await booking;
  });

  it('cancels after a confirmation', async () => {
    const { seeker, lister, conversationId } = await createConversation();
    await bookViewing(seeker, await offerViewing(lister, conversationId));
    await renderApp(lister);
    await showConversation('Ana');

    await pressButton('Cancel viewing');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('My listings', () => {
  it('opens the enquiries, which mark a verified student', async () => {
    const { seeker, lister } = await createConversation();
    await verifyStudent(stack, seeker);
    await openMyListings(lister);

    await pressButton(/^1 enquiry, 1 unanswered/);

    expect(
      await screen.findByRole('button', { name: /^Ana, .*Verified student/ }),
    ).toBeOnTheScreen();
  });

  it('answers "Still available?" with one tap', async () => {
    const { lister, listingId } = await createConversation();
    await askAvailability(stack, listingId);
    await openMyListings(lister);

    await pressButton('Yes, still available');

    expect(await screen.findByText('Thanks. Your place stays in search.')).toBeOnTheScreen();
    expect(screen.queryByText('Still available?')).not.toBeOnTheScreen();
  });
});
