import { screen, waitFor } from '@testing-library/react-native';

import { captureCode, listMail } from '../../dev/client/devService';
import { createUniversity, createUser, generateEmail } from '../../dev/client/users';
import { createFakeServices } from './support/fakeServices';
import {
  fillField,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  stack,
} from './support/renderApp';

async function chooseGerman() {
  const university = await createUniversity(stack);
  const user = await createUser(stack, { university });
  const services = await renderApp(user);
  await pressButton('Profile & privacy');
  await pressButton(/^Language/);
  await pressRadio('Deutsch');
  await screen.findByRole('button', { name: /^Sprache.*Deutsch/ });
  return { user, university, services };
}

describe('language setting', () => {
  it('translates the open screen and stays on it', async () => {
    await chooseGerman();

    expect(screen.getByRole('button', { name: 'Deine Angaben' })).toBeOnTheScreen();
  });

  it('opens the next sheet after the switch', async () => {
    await chooseGerman();

    await pressButton(/^Darstellung/);

    expect(await screen.findByRole('radio', { name: 'Dunkel' })).toBeOnTheScreen();
  });

  it('keeps the language after a restart', async () => {
    const { services } = await chooseGerman();

    await restartApp(services);

    expect(await screen.findByRole('tab', { name: 'Suche' })).toBeOnTheScreen();
  });

  it("changes the language of the server's mail", async () => {
    const { user, university } = await chooseGerman();
    const email = generateEmail(university.emailDomains[0]);
    await waitFor(async () => expect((await user.api.GET('/me')).data?.locale).toBe('de'));

    await captureCode(stack, email, () => user.api.POST('/student/code', { body: { email } }));

    const [mail] = await listMail(stack, email);
    expect(mail?.text).toMatch(/^Gib diesen Code/);
  });
});

describe("phone's language", () => {
  it('is the language of the sign-in mail', async () => {
    const email = generateEmail();
    const services = createFakeServices();
    jest.mocked(services.system.getLanguageTags).mockReturnValue(['tr-TR']);
    await renderApp(undefined, services);
    await pressButton('E-postayla devam et');
    await fillField('E-posta', email);

    const code = await captureCode(stack, email, () => pressButton('Kod gönder'));

    const [mail] = await listMail(stack, email);
    expect(mail?.subject).toBe(`Semestead kodun: ${code}`);
  });
});
