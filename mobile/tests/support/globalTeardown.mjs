export default async function stopTestStack() {
  await globalThis.testStack[Symbol.asyncDispose]();
}
