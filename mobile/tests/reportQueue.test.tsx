import { screen, waitFor } from '@testing-library/react-native';

import {
  listCasesOfAuthor,
  listRequestsOfCity,
  reportTarget,
  resolveCase,
} from '../../dev/client/safety';
import { createUser, signIn, type SignedInUser } from '../../dev/client/users';
import { createCityWithListings } from './support/listings';
import { stubList } from './support/network';
import { fillField, pressButton, pressRadio, renderApp, stack } from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function openQueue(moderator: SignedInUser, kind: RegExp) {
  await renderApp(moderator);
  await pressButton('Profile & privacy');
  await pressButton(/^Moderation queue/);
  await pressRadio(kind);
}

/** Opens the case about the lister's listing. A later case is about the lister. */
async function openListingCase() {
  const city = await createCityWithListings({});
  const { seeker, lister, moderator, listings } = city;
  await reportTarget(seeker, 'listing', listings[0]!.id, { details: 'Wants gift cards' });
  await reportTarget(seeker, 'user', lister.id, { reason: 'harassment' });
  stubList('/moderation/reports', () => listCasesOfAuthor(moderator, lister));
  await openQueue(moderator, /^Reports/);
  await pressButton(/^Bright room near campus/);
  await screen.findByText('Wants gift cards');
  return city;
}

async function dismissCase() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Dismiss' })).toBeEnabled());
  await pressButton('Dismiss');
}

async function openUniversityRequest() {
  const { university, seeker, moderator } = await createCityWithListings();
  const cityId = university.city.id;
  await seeker.api.POST('/university-requests', { body: { name: 'Academy of Bees', cityId } });
  stubList('/moderation/university-requests', () => listRequestsOfCity(moderator, cityId));
  await openQueue(moderator, /^Universities/);
  await pressButton(/^Academy of Bees/);
}

describe('a reported case', () => {
  it('is followed by the next one', async () => {
    await openListingCase();

    await dismissCase();

    expect(await screen.findByText('Harassment or threats')).toBeOnTheScreen();
  });

  it('shows a report that arrived meanwhile instead of dismissing it', async () => {
    const { university, listings } = await openListingCase();
    await reportTarget(await createUser(stack, { university }), 'listing', listings[0]!.id, {
      details: 'Me too',
    });

    await dismissCase();

    expect(await screen.findByText('Me too')).toBeOnTheScreen();
  });

  it('suspends the author with the chosen reason', async () => {
    const { lister } = await openListingCase();

    await pressButton('Take action');
    await pressButton('Suspend the account');
    await pressButton(/^Spam and advertising/);

    await screen.findByText('Suspended, with your reason.');
    expect((await lister.api.GET('/me')).data?.suspensionReason).toMatch(/^Spam and advertising/);
  });

  it('suspends the address of an author who has deleted the account', async () => {
    const { seeker, lister, moderator, listings } = await createCityWithListings({});
    await reportTarget(seeker, 'listing', listings[0]!.id);
    await lister.api.DELETE('/me');
    stubList('/moderation/reports', () => listCasesOfAuthor(moderator, lister));
    await openQueue(moderator, /^Reports/);
    await pressButton(/^Bright room near campus/);

    await pressButton('Take action');
    await pressButton('Suspend the account');
    await pressButton(/^Spam and advertising/);

    await screen.findByText('Suspended, with your reason.');
    await expect(signIn(stack, lister.email)).rejects.toThrow(/suspended/);
  });
});

describe('a suspension', () => {
  it('is lifted from Suspended accounts', async () => {
    const { seeker, lister, moderator } = await createCityWithListings({});
    await lister.api.PATCH('/me', { body: { displayName: lister.email } });
    await reportTarget(seeker, 'user', lister.id);
    await resolveCase(moderator, lister, 'suspend');
    await openQueue(moderator, /^Reports/);
    await pressButton('More actions');
    await pressButton('Suspended accounts');

    await pressButton(`Lift the suspension of ${lister.email}`);
    await pressButton('Lift suspension');

    await screen.findByText('Suspension lifted.');
    expect((await lister.api.GET('/me')).data?.suspensionReason).toBeNull();
  });
});

describe('a university request', () => {
  it('needs a campus point', async () => {
    await openUniversityRequest();

    await pressButton('Add');

    expect(await screen.findByText(/until the pin is on the campus/)).toBeOnTheScreen();
  });

  it('shows a malformed domain at its field', async () => {
    await openUniversityRequest();
    await pressButton('Move the pin north');
    await fillField('Student email domains', 'bees');

    await pressButton('Add');

    expect(await screen.findByText('Enter domains like uni.example.')).toBeOnTheScreen();
  });

  it('leaves the queue when it is declined', async () => {
    await openUniversityRequest();

    await pressButton('Decline');
    await pressButton(/^We only list universities/);

    expect(await screen.findByText('Nobody is waiting for a university.')).toBeOnTheScreen();
  });
});
