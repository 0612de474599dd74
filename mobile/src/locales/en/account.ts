export const account = {
  title: 'Profile & privacy',
  roles: {
    seeker: { label: 'I’m looking', description: 'For a place, a roommate or both' },
    lister: { label: 'I have a place', description: 'A room, a studio or a whole flat to let' },
    both: { label: 'Both', description: 'I have a spare room and I’m looking too' },
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Unsaved drafts and unsent messages are removed from this phone.',
  },
} as const;

export const catalogue = {
  choose: 'Choose',
  university: {
    label: 'University',
    search: 'Search by name or city',
    emptyTitle: 'No university found',
    emptyMessage: 'Check the spelling, or try its city.',
  },
  city: {
    label: 'City',
    search: 'Search cities',
    emptyTitle: 'No city found',
    emptyMessage: 'Check the spelling, or try the nearest university city.',
  },
} as const;
