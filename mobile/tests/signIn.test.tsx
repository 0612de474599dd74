import { act, screen } from '@testing-library/react-native';

import { captureCode, listMail } from '../../dev/client/devService';
import { createUniversity, generateEmail, signIn } from '../../dev/client/users';
import { fillField, pressButton, renderApp, restartApp, stack } from './support/renderApp';
import { createSeeker } from './support/users';

async function submitEmail(email: string) {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send code');
}

describe('sign-in', () => {
  it('leads a new address to onboarding', async () => {
    const email = generateEmail();
    await renderApp();

    await fillField('6-digit code', await captureCode(stack, email, () => submitEmail(email)));

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  it('shows an error at the field for a malformed address', async () => {
    await renderApp();

    await submitEmail('ana@');

    expect(await screen.findByText(/^Enter an email address like/)).toBeOnTheScreen();
  });

  it('requests no code while the phone is offline', async () => {
    const email = generateEmail();
    const services = await renderApp();
    await act(() => services.setOnline(false));

    await submitEmail(email);

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(await listMail(stack, email)).toEqual([]);
  });

  it('restores the session after a restart', async () => {
    const services = await renderApp(await createSeeker());

    await restartApp(services);

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
  });

  it('returns to the welcome screen when the session was revoked', async () => {
    const seeker = await createSeeker();
    await seeker.api.POST('/auth/sign-out', { body: {} });

    await renderApp(seeker);

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it("saves the chosen university and that university's city", async () => {
    const [user, university] = await Promise.all([signIn(stack), createUniversity(stack)]);
    await renderApp(user);

    await fillField('Name', 'Ana Silva');
    await pressButton('Continue');
    await screen.findByText('What brings you here?');
    await pressButton('Continue');
    await pressButton(/^University/);
    await fillField('Search by name or city', university.name);
    await pressButton(new RegExp(`^${university.name}`));
    await pressButton('Get started');
    await pressButton('Not now');
    await screen.findByRole('tab', { name: 'Search' });

    const { data: account } = await user.api.GET('/me');
    expect(account).toMatchObject({ universityId: university.id, cityId: university.city.id });
  });
});
