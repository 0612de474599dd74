import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
/** Git ignores it. It holds the dev stack's uploads and address. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
/** `npm run dev` writes its `StackAddress` here, for `npm run seed`. */
export const DEV_STACK_FILE = path.join(DATA_DIRECTORY, 'dev-stack.json');
