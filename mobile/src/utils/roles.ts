import type { Schema } from '../api/types';

/** The combinations of roles that a user can choose for themselves. */
export const ROLE_CHOICES = ['seeker', 'lister', 'both'] as const;

export type RoleChoice = (typeof ROLE_CHOICES)[number];

export function toRoles(choice: RoleChoice): Schema<'Role'>[] {
  return choice === 'both' ? ['seeker', 'lister'] : [choice];
}
