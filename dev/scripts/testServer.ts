// Usage: npm run test:server [-- CARGO_TEST_ARGUMENTS]
// Runs `cargo test` with the default DATABASE_URL. Each test creates and drops its own database.

import { execa } from 'execa';

import { createDatabaseIfMissing, getDevDatabaseUrl } from '../stack/database.ts';
import { SERVER_DIRECTORY } from '../stack/paths.ts';
import { runScript } from './runScript.ts';

await runScript(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await execa({
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: { DATABASE_URL: databaseUrl },
  })`cargo test --locked ${process.argv.slice(2)}`;
});
