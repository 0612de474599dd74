export const account = {
  title: 'Profile & privacy',
  roles: {
    seeker: { label: 'I’m looking', description: 'For a place, a roommate or both' },
    lister: { label: 'I have a place', description: 'A room, a studio or a whole flat to let' },
    both: { label: 'Both', description: 'I have a spare room and I’m looking too' },
  },
  sections: { settings: 'Settings', privacy: 'Privacy', about: 'About', account: 'Account' },
  avatar: { change: 'Change your photo', remove: 'Remove photo' },
  details: {
    title: 'Your details',
    location: 'Where you are',
    universityChange: {
      title: 'Change your university?',
      message: 'You’ll need to verify again before you can see roommates or be seen by them.',
      confirm: 'Change university',
    },
  },
  appearance: { label: 'Appearance', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  language: { label: 'Language', system: 'Same as phone' },
  lastSeen: {
    label: 'Show last seen',
    description: 'People you chat with see when you were last here.',
  },
  policies: { support: 'Help and support', privacy: 'Privacy policy', terms: 'Terms' },
  signOut: {
    here: {
      label: 'Sign out',
      title: 'Sign out?',
      message: 'Unsaved drafts and unsent messages are removed from this phone.',
    },
    everywhere: {
      label: 'Sign out everywhere',
      title: 'Sign out on all phones?',
      message:
        'Every phone needs a new code to sign in. Drafts and unsent messages are removed from this one.',
    },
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
