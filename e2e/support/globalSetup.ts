import { publishStackAddress } from '../../dev/client/stackAddress.ts';
import { startTemporaryStack } from '../../dev/stack/index.ts';
import { exportWebApp } from '../../dev/stack/webExport.ts';

/** Returns the teardown function. */
export default async function startTestStack(): Promise<() => PromiseLike<void>> {
  const stack = await startTemporaryStack({ webDirectory: await exportWebApp() });
  publishStackAddress(stack);
  return () => stack[Symbol.asyncDispose]();
}
