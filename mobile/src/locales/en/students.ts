export const student = {
  title: 'Student status',
  status: {
    unverified: 'Not verified',
    pending: 'In review',
    rejected: 'Needs another document',
    verified: 'Verified',
  },
  email: {
    title: 'Verify that you’re a student',
    message: 'We’ll send a code to your %{university} address. Then you can look for roommates.',
    label: 'University email',
    hint: 'Ends in %{domains}. Other students never see it.',
    submit: 'Send code',
    useLetter: 'I don’t have this address yet',
  },
  code: { title: 'Check your university inbox' },
  letter: {
    title: 'Send your admission letter',
    message: 'It must show your name and %{university}.',
    privacy: 'Only our moderators see it, and we delete it 30 days after their decision.',
    missing: 'Add your letter first.',
    submit: 'Send for review',
    sent: 'Letter sent. We’ll tell you when it’s checked.',
    useEmail: 'Use my university email',
  },
  pending: {
    title: 'We’re checking your letter',
    message: 'We’ll email you as soon as a moderator has read it.',
    replace: 'Send a different letter',
    prepareProfile: 'Prepare my profile',
    options: 'Verify another way',
  },
  rejected: { title: 'We couldn’t accept your letter', action: 'Send another letter' },
  verified: {
    title: 'You’re verified',
    message: 'Other students see the badge next to your name.',
    toast: 'You’re a verified student.',
  },
  noUniversity: {
    title: 'Where do you study?',
    message: 'Choose your university first, so that we know which addresses are theirs.',
    action: 'Choose my university',
  },
} as const;

export const studentReview = {
  count: { one: '1 letter is waiting', other: '%{count} letters, oldest first' },
  emptyMessage: 'No admission letter is waiting for a review.',
  title: 'Admission letter',
  instruction: 'Approve a current letter that shows this name and this university.',
  name: 'Name',
  outdatedMessage: 'The student has replaced or withdrawn it, or it has already been decided.',
  reasons: {
    unreadable: 'We can’t read the document.',
    name: 'The name doesn’t match your account.',
    university: 'The letter is from another university.',
    outdated: 'The letter is out of date.',
    notAdmission: 'This isn’t a letter of admission or enrolment.',
  },
} as const;
