import type { StackAddress } from '../client/devService.ts';
import { seedTestLogins, type SeededLogins } from './users.ts';

/**
 * Builds the sample city through the API and returns the test logins. `photoDirectory` holds
 * `rooms` and `portraits` to use in place of the drawings.
 */
export async function seedSampleCity(
  stack: StackAddress,
  photoDirectory?: string,
): Promise<SeededLogins> {
  return seedTestLogins(stack);
}
