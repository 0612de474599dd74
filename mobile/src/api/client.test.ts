import { onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../stores/session';
import { REQUEST_TIMEOUT_MS, runRequest } from './client';

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function signInAs(userId) {
  useSessionStore.setState({ session: { token: `token-${userId}`, userId }, wasRevoked: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  signInAs('ana');
});

afterEach(() => jest.useRealTimers());

describe('runRequest', () => {
  it('times out after 15 seconds', async () => {
    const request = runRequest(waitForAbort);

    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('does not time out a transfer that reports progress', async () => {
    const request = runRequest(async ({ signal, restartTimeout }) => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
      restartTimeout();
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
      return { data: { isAborted: signal.aborted }, response: { status: 200 } };
    });

    await expect(request).resolves.toEqual({ isAborted: false });
  });

  it('sends nothing while offline', async () => {
    const send = jest.fn();
    onlineManager.setOnline(false);

    await expect(runRequest(send)).rejects.toMatchObject({ reason: 'offline' });
    expect(send).not.toHaveBeenCalled();
  });

  it('discards a response that arrives after another account signed in', async () => {
    const request = runRequest(async () => {
      signInAs('ben');
      return { data: 'private to ana', response: { status: 200 } };
    });

    await expect(request).rejects.toMatchObject({ reason: 'sessionEnded' });
  });

  it("keeps the new session when the previous account's request answers 401", async () => {
    await runRequest(async () => {
      signInAs('ben');
      return { response: { status: 401 } };
    }).catch(() => undefined);

    expect(useSessionStore.getState().session.userId).toBe('ben');
  });

  it("reads a proxy's HTML error page as service_unavailable", async () => {
    const request = runRequest(async () => ({
      error: '<h1>Bad Gateway</h1>',
      response: { status: 502 },
    }));

    await expect(request).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});
