import { screen } from '@testing-library/react-native';

import { sendMessages } from '../../dev/client/chat';
import { createPriceRange } from '../../dev/client/listings';
import { createConversation, showConversation } from './support/chat';
import { createCityWithListings } from './support/listings';
import { pressButton, renderApp, stack } from './support/renderApp';

const SCAM_MESSAGE = 'I will send you the keys by post';
const WARNING_TITLE = 'Be careful with keys by post';

async function createScamConversation() {
  const { seeker, lister, conversationId } = await createConversation();
  await sendMessages(stack, lister, conversationId, SCAM_MESSAGE);
  return { seeker, lister };
}

describe('the scam warning', () => {
  it('opens a report with the scam reason selected', async () => {
    await renderApp((await createScamConversation()).seeker);
    await showConversation('Lena');
    await screen.findByText(WARNING_TITLE);

    await pressButton('Report');

    expect(await screen.findByRole('radio', { name: 'Scam or asks for money' })).toBeChecked();
  });

  it('is not shown to the sender', async () => {
    await renderApp((await createScamConversation()).lister);

    await showConversation('Ana');

    expect(await screen.findByText(SCAM_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the price step', () => {
  async function openPriceStep() {
    await pressButton('List a place');
    await pressButton(/^Step \d, Price/);
  }

  it('shows the usual range for the type and city', async () => {
    const { university, lister, moderator } = await createCityWithListings();
    await createPriceRange(stack, lister, moderator, university);
    await renderApp(lister);

    await openPriceStep();

    const expectedText = `Most rooms in ${university.city.name} ask €340 to €460.`;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains the rent where there are too few listings for a range', async () => {
    await renderApp((await createCityWithListings({})).lister);

    await openPriceStep();

    expect(await screen.findByText('What the tenant pays you each month.')).toBeOnTheScreen();
  });
});
