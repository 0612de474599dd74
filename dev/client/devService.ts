// The client of the dev service (../stack/devService.ts). It uses `fetch` alone, so that the dev
// panel, Jest, Playwright and the seed can all import it.

/** All that a client needs to know of a running stack. */
export interface StackAddress {
  apiUrl: string;
  devServiceUrl: string;
}

export interface DevConfig extends StackAddress {
  showsPanel: boolean;
}

export interface Mail {
  /** Counts from 1 in the order of arrival. */
  id: number;
  recipient: string;
  subject: string;
  text: string;
  /** The six-digit code in `text`, if it has one. */
  code: string | null;
}

export async function callDevService<Result>(url: string, body?: object): Promise<Result> {
  const response = await fetch(url, body && { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

export function fetchDevConfig(devServiceUrl: string): Promise<DevConfig> {
  return callDevService(`${devServiceUrl}/dev/config`);
}

/** Returns the received mail, oldest first: all of it, or that of `recipient`. */
export function listMail(stack: StackAddress, recipient = ''): Promise<Mail[]> {
  const query = new URLSearchParams({ recipient });
  return callDevService(`${stack.devServiceUrl}/dev/mail?${query}`);
}

/** Waits for a code to `recipient` in a mail whose id exceeds `afterId`, and returns the newest. */
export function waitForCode(stack: StackAddress, recipient: string, afterId = 0): Promise<string> {
  const query = new URLSearchParams({ recipient, afterId: String(afterId) });
  return callDevService(`${stack.devServiceUrl}/dev/code?${query}`);
}

/** Runs `sendCode` and returns the code that it causes to be mailed to `recipient`. */
export async function captureCode(
  stack: StackAddress,
  recipient: string,
  sendCode: () => Promise<unknown>,
): Promise<string> {
  const earlierMails = await listMail(stack, recipient);
  await sendCode();
  return waitForCode(stack, recipient, earlierMails.at(-1)?.id);
}

/** Runs the operator's `grant-moderator` command. */
export async function grantModerator(stack: StackAddress, email: string): Promise<void> {
  await callDevService(`${stack.devServiceUrl}/dev/moderators`, { email });
}

/** Runs the operator's `import-universities` command for a university in a new city. Returns its name. */
export function importTestUniversity(stack: StackAddress): Promise<string> {
  return callDevService(`${stack.devServiceUrl}/dev/universities`, {});
}

/** Returns a JPEG drawing of a room. It differs from call to call. */
export async function fetchRoomPhoto(stack: StackAddress): Promise<Blob> {
  const response = await fetch(`${stack.devServiceUrl}/dev/room-photo`);
  return response.blob();
}
