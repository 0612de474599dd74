import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { signIn } from '../../dev/client/users';
import {
  fillField,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  stack,
} from './support/renderApp';
import { createSeeker } from './support/users';

async function openAccount() {
  const user = await createSeeker();
  const services = await renderApp(user);
  await pressButton('Profile & privacy');
  return { user, services };
}

async function waitForAccount(user, expectedFields) {
  await waitFor(async () => expect((await user.api.GET('/me')).data).toMatchObject(expectedFields));
}

describe('account details', () => {
  it('saves a new name', async () => {
    const { user } = await openAccount();
    await pressButton('Your details');

    await fillField('Name', ' Ana Costa ');
    await pressButton('Save');

    await waitForAccount(user, { displayName: 'Ana Costa' });
  });

  it('keeps the university of a seeker who becomes a lister', async () => {
    const { user } = await openAccount();
    await pressButton('Your details');

    await pressRadio(/^I have a place/);
    await pressButton('Save');

    await waitForAccount(user, { roles: ['lister'], universityId: expect.any(String) });
  });

  it('asks before discarding an edit', async () => {
    await openAccount();
    await pressButton('Your details');
    await fillField('Name', 'Ana Costa');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('account settings', () => {
  it('uploads a picked photo as the avatar', async () => {
    const { user } = await openAccount();

    await pressButton('Change your photo');
    await pressButton('Choose from library');

    await waitForAccount(user, { avatarKey: expect.any(String) });
  });

  it('hides the last-seen time', async () => {
    const { user } = await openAccount();

    await userEvent.press(await screen.findByRole('switch', { name: 'Show last seen' }));

    await waitForAccount(user, { showLastSeen: false });
  });

  it('keeps the chosen appearance after a restart', async () => {
    const { services } = await openAccount();
    await pressButton(/^Appearance/);
    await pressRadio('Dark');
    await screen.findByRole('button', { name: /^Appearance.*Dark/ });

    await restartApp(services);
    await pressButton('Profile & privacy');

    expect(await screen.findByRole('button', { name: /^Appearance.*Dark/ })).toBeOnTheScreen();
  });

  it("revokes another phone's session when signing out everywhere", async () => {
    const { user } = await openAccount();
    const otherPhone = await signIn(stack, user.email);

    await pressButton('Sign out everywhere');
    await screen.findByText('Sign out on all phones?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out everywhere' }).at(-1));
    await screen.findByText('Continue with email');

    await expect(otherPhone.api.GET('/me')).rejects.toThrow(/401/);
  });
});
