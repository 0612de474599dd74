import path from 'node:path';

import { execa } from 'execa';

import { SetupError } from './errors.ts';
import { SERVER_DIRECTORY } from './paths.ts';

export type BuildProfile = 'debug' | 'release';

/** Builds the server and returns the path of its executable. */
export async function buildServer(profile: BuildProfile = 'debug'): Promise<string> {
  const runCargo = execa({ cwd: SERVER_DIRECTORY, stderr: 'inherit', reject: false });

  const metadata = await runCargo`cargo metadata --no-deps --format-version 1`;
  if (metadata.code === 'ENOENT') {
    throw new SetupError('Rust is missing: cargo is not on PATH. Install it from rustup.rs.');
  }
  const build = await runCargo`cargo build --locked ${profile === 'release' ? ['--release'] : []}`;
  if (build.failed) {
    throw new SetupError("The server does not build: see Cargo's output above.");
  }
  const targetDirectory: string = JSON.parse(metadata.stdout).target_directory;
  return path.join(targetDirectory, profile, 'semestead-server');
}

/** Runs a subcommand, such as `grant-moderator EMAIL`, and returns its output. */
export type ServerCommandRunner = (...commandArguments: string[]) => Promise<string>;

export function createServerCommandRunner(
  executablePath: string,
  env: Record<string, string> = {},
): ServerCommandRunner {
  return async (...commandArguments) => {
    const { stdout } = await execa(executablePath, commandArguments, { env });
    return stdout;
  };
}
