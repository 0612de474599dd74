import type { Schema } from '../../api/types';

export function getMatchPhotoKey({ profile, user }: Schema<'Match'>): string | null {
  return profile?.photoKeys?.[0] ?? user.avatarKey;
}
