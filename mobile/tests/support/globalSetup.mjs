import { publishStackAddress } from '../../../dev/client/stackAddress.ts';
import { startTemporaryStack } from '../../../dev/stack/index.ts';

export default async function startTestStack() {
  globalThis.testStack = await startTemporaryStack();
  publishStackAddress(globalThis.testStack);
}
