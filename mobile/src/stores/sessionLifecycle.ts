import type { Services } from '../services';
import { createAccountStore, eraseAccountStores } from './persistedStore';
import { useSessionStore, type Session } from './session';

/** The account that the cache, the drafts and the local files belong to. */
const useDataOwner = createAccountStore<{ userId: string | null }>('owner', { userId: null });

/** Call after `hydrateStores`. */
export async function restoreSession(services: Services): Promise<void> {
  const token = await services.tokenStorage.readToken();
  const { userId } = useDataOwner.getState();
  // The iOS keychain outlives a reinstall, which leaves a token without an owner.
  const session = token && userId ? { token, userId } : null;
  useSessionStore.setState({ session, wasRevoked: false });
}

/** Drafts that a revoked session left behind are kept only if the same account signs in again. */
export async function startSession(services: Services, session: Session): Promise<void> {
  if (useDataOwner.getState().userId !== session.userId) {
    await eraseAccountData(services);
    useDataOwner.setState({ userId: session.userId });
  }
  await services.tokenStorage.writeToken(session.token);
  useSessionStore.setState({ session, wasRevoked: false });
}

/** Signs out on this phone and erases everything that the account stored on it. */
export async function endSession(services: Services): Promise<void> {
  useSessionStore.setState({ session: null, wasRevoked: false });
  await services.tokenStorage.deleteToken();
  await eraseAccountData(services);
}

async function eraseAccountData(services: Services): Promise<void> {
  await Promise.all([
    eraseAccountStores(),
    services.files.deleteAllFiles(),
    services.push.dismissAll(),
  ]);
}
