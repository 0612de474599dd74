import { render, screen, userEvent } from '@testing-library/react-native';

import { getStackAddress } from '../../../dev/client/stackAddress';
import type { SignedInUser } from '../../../dev/client/users';
import { App } from '../../src/App';
import { hydrateStores } from '../../src/stores/persistedStore';
import { startSession } from '../../src/stores/sessionLifecycle';
import { hideToast } from '../../src/stores/toast';
import { createFakeServices, type FakeServices } from './fakeServices';

/** The real server of this Jest run, for the helpers in dev/client. */
export const stack = getStackAddress();

/** Renders the whole app against the real server, signed in as `user` if one is given. */
export async function renderApp(
  user?: SignedInUser,
  services = createFakeServices(),
): Promise<FakeServices> {
  // This store is not persisted, so it still holds the previous test's state.
  hideToast();
  if (user) {
    await hydrateStores();
    await startSession(services, { token: user.token, userId: user.id });
  }
  await render(<App services={services} />);
  return services;
}

/** Mounts the app anew on the same storage. */
export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await render(<App services={services} />);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field that is labelled `label`. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
