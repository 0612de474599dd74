export const roommateProfile = {
  title: 'Roommate profile',
  fields: {
    photos: 'Photos',
    budget: 'Monthly budget',
    university: 'University',
    moveIn: 'Moving in',
    schedule: 'Daily rhythm',
    cleanliness: 'Tidiness',
    smoking: 'Smoking',
    pets: 'Pets',
    partyLevel: 'Parties',
    bio: 'About you',
  },
  habits: {
    schedule: { early: 'Early riser', flexible: 'Flexible hours', night: 'Night owl' },
    cleanliness: {
      level1: 'Fine with mess',
      level2: 'A bit messy',
      level3: 'Fairly tidy',
      level4: 'Tidy',
      level5: 'Spotless',
    },
    smoking: { no: 'No smoking', outside: 'Smokes outside', yes: 'Smokes at home' },
    pets: { none: 'No pets', ok: 'Fine with pets', have: 'Has a pet' },
    partyLevel: {
      level1: 'Quiet home',
      level2: 'Rarely parties',
      level3: 'Parties now and then',
      level4: 'Parties most weeks',
      level5: 'Always up for a party',
    },
  },
  unnamed: 'Student',
  verified: 'Verified student',
  budgetRange: '%{min} to %{max} a month',
  budgetAmount: '%{amount} a month',
  universityAndMonth: '%{university}, from %{month}',
  fromMonth: 'Moving in %{month}',
  private: 'Private',
  somePrivate: 'Some answers are private',
  score: {
    label: 'Compatibility %{score} out of 100',
    title: 'Why %{score}?',
    points: '%{points} of %{max}',
    footnote: 'The closer your answers, the more points. The total is rounded.',
    privateFootnote:
      'The closer your answers, the more points. A private answer always counts half, so the score can’t give it away.',
  },
  message: 'Message %{name}',
  gone: {
    title: 'This profile isn’t available',
    message: 'It may have been paused or removed.',
  },
} as const;

export const profileEditor = {
  title: 'Your profile',
  open: 'Edit your roommate profile',
  budgetMin: 'From',
  budgetMax: 'To',
  budgetOrder: 'At least the first amount.',
  noUniversity: 'Choose your university',
  universityHint: 'Unless everyone sees it, you’re left out when students choose “Near my city”.',
  bioPlaceholder: 'What do you study, and what are you like to live with?',
  paused: {
    label: 'Pause my profile',
    description: 'New students won’t see you. Your matches and chats stay.',
  },
  saved: 'Profile saved.',
  visibility: {
    button: '%{field}, visible to: %{visibility}',
    title: 'Who sees this?',
    everyone: { label: 'Everyone', description: 'Every verified student' },
    matches: { label: 'Matches only', description: 'Once you have liked each other' },
    hidden: { label: 'Hidden', description: 'Only you. It still shapes the scores that you see.' },
  },
  preview: { open: 'Preview', everyone: 'As a stranger', matches: 'As a match' },
} as const;

export const deck = {
  like: 'Like',
  pass: 'Pass',
  undo: 'Undo last pass',
  openProfile: 'See full profile',
  settings: 'Who you see',
  nearby: { label: 'Near my city', description: 'Students within 50 km of %{city}' },
  empty: {
    title: 'No more students for now',
    message: 'You’ve seen everyone. New students join as term gets closer.',
    nearbyMessage: 'You’ve seen everyone near your city.',
    widen: 'Look further away',
    refresh: 'Check again',
  },
  limit: {
    title: 'That’s all for today',
    message: 'You’ve used your %{limit} swipes. You get new ones at %{time}, in %{duration}.',
  },
  unverified: {
    title: 'Students only',
    message: 'Everyone here is a verified student. Confirm your university to meet them.',
    action: 'Verify that I’m a student',
  },
  noProfile: {
    title: 'Introduce yourself',
    message:
      'Add your budget and how you live, and we’ll put the best fits first. You choose who sees each answer.',
    action: 'Create my profile',
  },
  paused: {
    title: 'Your profile is paused',
    message: 'New students can’t see you, and you can’t see them. Your matches are still here.',
    action: 'Resume my profile',
  },
} as const;

export const matches = {
  title: 'Matches',
  buttonLabel: 'Matches, %{count}',
  matchedOn: 'Matched on %{date}',
  actionsFor: 'More actions for %{name}',
  sheet: {
    title: 'It’s a match',
    message: 'You and %{name} could be roommates.',
    open: 'Say hello',
    close: 'Maybe later',
  },
  empty: {
    title: 'No matches yet',
    message: 'When you and another student like each other, you can chat here.',
    action: 'See students',
  },
  unmatch: {
    action: 'Unmatch',
    title: 'Unmatch %{name}?',
    message: 'Your chat disappears for both of you, and you can’t match again.',
    done: 'You’re no longer matched with %{name}.',
  },
  ended: {
    title: 'Ended matches',
    endedOn: 'Ended on %{date}',
    emptyTitle: 'No ended matches',
    explanation: 'A match stays here for 30 days after it ends, in case you need to report it.',
  },
} as const;
