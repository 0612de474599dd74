import { ExecaError } from 'execa';

import { SetupError } from '../stack/errors.ts';

/** Runs `main`, and reports a missing prerequisite or a failed command without a stack trace. */
export async function runScript(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof ExecaError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
