import { screen } from '@testing-library/react-native';

import { captureCode, fetchRoomPhoto } from '../../dev/client/devService';
import { rejectLetter, submitLetter } from '../../dev/client/roommates';
import {
  createUniversity,
  createUser,
  generateEmail,
  type SignedInUser,
} from '../../dev/client/users';
import { fillField, pressButton, pressTab, renderApp, stack } from './support/renderApp';

async function createStudent() {
  const university = await createUniversity(stack);
  return { university, student: await createUser(stack, { university }) };
}

async function openRoommatesTab(user: SignedInUser) {
  await renderApp(user);
  await pressTab('Roommates');
}

async function submitEmail(email: string) {
  await pressButton('Verify that I’m a student');
  await fillField('University email', email);
  await pressButton('Send code');
}

describe('student verification', () => {
  it('verifies with the emailed code', async () => {
    const { university, student } = await createStudent();
    const email = generateEmail(university.emailDomains[0]);
    await openRoommatesTab(student);

    await fillField('6-digit code', await captureCode(stack, email, () => submitEmail(email)));

    expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  });

  it('refuses an address outside the university at the field', async () => {
    await openRoommatesTab((await createStudent()).student);

    await submitEmail('ana@mail.example');

    expect(await screen.findByText(/^That isn’t a student address/)).toBeOnTheScreen();
  });

  it('shows a sent letter as pending', async () => {
    await openRoommatesTab((await createStudent()).student);
    await pressButton('Verify that I’m a student');
    await pressButton('I don’t have this address yet');

    await pressButton(/^Add a document/);
    await screen.findByText('Uploaded');
    await pressButton('Send for review');

    expect(await screen.findByText('We’re checking your letter')).toBeOnTheScreen();
  });

  it('shows the reason for a rejected letter', async () => {
    const { university, student } = await createStudent();
    const moderator = await createUser(stack, { university, roles: ['seeker', 'moderator'] });
    await submitLetter(student, await fetchRoomPhoto(stack));
    await rejectLetter(moderator, student, 'The name is cut off.');

    await openRoommatesTab(student);

    expect(await screen.findByText('The name is cut off.')).toBeOnTheScreen();
  });
});
