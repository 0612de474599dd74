import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { readData } from '../../dev/client/api';
import {
  createMatch,
  createRoommate,
  likeStudent,
  type ProfileFields,
} from '../../dev/client/roommates';
import { createUniversity, type SignedInUser } from '../../dev/client/users';
import { useDeckFilter } from '../src/stores/deckFilter';
import { fillField, pressButton, pressRadio, renderApp, stack } from './support/renderApp';

async function createStudents(benFields?: ProfileFields) {
  const university = await createUniversity(stack);
  const [ana, ben] = await Promise.all([
    createRoommate(stack, { university }),
    createRoommate(stack, { university, displayName: 'Ben Adler' }, benFields),
  ]);
  return { ana, ben };
}

/** The filter leaves the students of other tests out of the deck. */
async function openRoommatesTab(user: SignedInUser) {
  const services = await renderApp(user);
  const tab = await screen.findByRole('tab', { name: 'Roommates' });
  await act(() => useDeckFilter.setState({ isNearbyOnly: true }));
  await userEvent.press(tab);
  return services;
}

async function openEditor(user: SignedInUser) {
  await renderApp(user);
  await pressButton('Profile & privacy');
  await pressButton('Roommate profile');
}

describe('deck', () => {
  it('shows the budget, the score and the shared habits on the card', async () => {
    const { ana } = await createStudents({ budgetMin: 50_000, budgetMax: 70_000 });

    await openRoommatesTab(ana);

    expect(await screen.findByRole('article')).toHaveTextContent(
      /Ben.*€500 to €700 a month85Early riserTidyNo smoking/,
    );
  });

  it('likes through the screen reader action', async () => {
    const { ana, ben } = await createStudents();
    await likeStudent(ben, ana);
    await openRoommatesTab(ana);

    await fireEvent(await screen.findByRole('article'), 'accessibilityAction', {
      nativeEvent: { actionName: 'like' },
    });

    expect(await screen.findByText(/^You and Ben/)).toBeOnTheScreen();
  });

  it('restores the last pass', async () => {
    const { ana, ben } = await createStudents();
    await ana.api.POST('/swipes', { body: { toId: ben.id, liked: false } });
    await openRoommatesTab(ana);

    await pressButton('Undo last pass');

    expect(await screen.findByRole('article')).toHaveTextContent(/Ben/);
  });

  it('keeps a card that is swiped offline', async () => {
    const { ana } = await createStudents();
    const services = await openRoommatesTab(ana);
    await screen.findByRole('article');
    await act(() => services.setOnline(false));

    await pressButton('Like');

    await screen.findByText('You’re offline. Connect and try again.');
    expect(await screen.findByRole('article')).toHaveTextContent(/Ben/);
  });

  it('explains that a private answer counts half', async () => {
    const { ana } = await createStudents({ visibility: { budget: 'hidden' } });
    await openRoommatesTab(ana);

    await pressButton('See full profile');

    expect(await screen.findByText('15 of 30')).toBeOnTheScreen();
    expect(screen.getByText(/A private answer always counts half/)).toBeOnTheScreen();
  });

  it('opens once a paused profile is resumed', async () => {
    const { ben } = await createStudents({ active: false });
    await openRoommatesTab(ben);

    await pressButton('Resume my profile');

    expect(await screen.findByRole('article')).toHaveTextContent(/Ana/);
  });
});

describe('profile editor', () => {
  it('refuses a maximum below the minimum', async () => {
    await openEditor((await createStudents()).ana);

    await fillField('To', '300');
    await pressButton('Save');

    expect(await screen.findByText('At least the first amount.')).toBeOnTheScreen();
  });

  it('shows the server’s price cap at the field', async () => {
    await openEditor((await createStudents()).ana);

    await fillField('To', '20.000');
    await pressButton('Save');

    expect(await screen.findByText('At most €10,000.')).toBeOnTheScreen();
  });

  it('starts from a change that was made on another phone', async () => {
    const { ana } = await createStudents();
    await openRoommatesTab(ana);
    await screen.findByRole('article');
    const profile = await readData(ana.api.GET('/me/roommate-profile'));
    await ana.api.PUT('/me/roommate-profile', { body: { ...profile, bio: 'I moved in May.' } });

    await pressButton('Profile & privacy');
    await pressButton('Roommate profile');

    expect(await screen.findByDisplayValue('I moved in May.')).toBeOnTheScreen();
  });

  it('previews the profile for everyone without a matches-only budget', async () => {
    await openEditor((await createStudents({ visibility: { budget: 'matches' } })).ben);

    await pressButton('Preview');
    await screen.findByRole('radio', { name: 'As a match' });

    expect(screen.queryByText('€400 to €600 a month')).not.toBeOnTheScreen();
  });

  it('previews the profile for a match with a matches-only budget', async () => {
    await openEditor((await createStudents({ visibility: { budget: 'matches' } })).ben);
    await pressButton('Preview');

    await pressRadio('As a match');

    expect(screen.getAllByText('€400 to €600 a month')).not.toHaveLength(0);
  });
});

describe('matches', () => {
  it('opens the profile from the conversation', async () => {
    const { ana, ben } = await createStudents({ bio: 'I bake on Sundays.' });
    await createMatch(ana, ben);
    await openRoommatesTab(ana);
    await pressButton('Matches, 1');
    await pressButton(/Ben.*Matched on/);

    await pressButton('More actions');
    await pressButton('See full profile');

    expect(await screen.findByText('I bake on Sundays.')).toBeOnTheScreen();
  });

  it('unmatches after a confirmation', async () => {
    const { ana, ben } = await createStudents();
    await createMatch(ana, ben);
    await openRoommatesTab(ana);
    await pressButton('Matches, 1');

    await pressButton('More actions for Ben');
    await pressButton('Unmatch');
    await screen.findByText('Unmatch Ben?');
    await pressButton('Unmatch');

    await screen.findByText('No matches yet');
    expect((await readData(ben.api.GET('/matches'))).items).toEqual([]);
  });
});
