// A test runner starts the stack in its main process. Its workers inherit the address.

import type { StackAddress } from './devService.ts';

export function publishStackAddress({ apiUrl, devServiceUrl }: StackAddress): void {
  process.env.TEST_STACK_ADDRESS = JSON.stringify({ apiUrl, devServiceUrl });
}

export function getStackAddress(): StackAddress {
  if (!process.env.TEST_STACK_ADDRESS) {
    throw new Error("TEST_STACK_ADDRESS is unset: the runner's global set-up has not run");
  }
  return JSON.parse(process.env.TEST_STACK_ADDRESS) as StackAddress;
}
