export const messageEvents = {
  viewing_offered: 'Viewing times offered',
  viewing_booked: 'Viewing booked',
  viewing_cancelled: 'Viewing cancelled',
  listing_rented: 'This place has been rented',
} as const;

export const viewing = {
  title: {
    in_person: 'Viewing',
    video: 'Video viewing',
  },
  status: {
    booked: 'Booked. The calendar file is in your email.',
    cancelled: 'Cancelled',
  },
  offerClosed: 'These times are no longer on offer.',
  choose: 'Choose',
  available: 'Offered',
  unavailable: 'Not free',
  join: 'Join the call',
  keep: 'Keep it',
  cancel: {
    label: 'Cancel viewing',
    title: 'Cancel this viewing?',
    message: 'You’ll both get an email, and the time becomes free again.',
    confirm: 'Yes, cancel',
  },
  withdraw: {
    label: 'Withdraw offer',
    title: 'Withdraw these times?',
    message: 'You can offer new times whenever you like.',
    confirm: 'Yes, withdraw',
  },
  decline: {
    label: 'None of these work',
    title: 'Decline these times?',
    message: 'Write which days suit you, so that you can get new times.',
    confirm: 'Yes, decline',
  },
} as const;

export const viewingOffer = {
  title: 'Offer a viewing',
  modeLabel: 'Kind of viewing',
  mode: {
    in_person: 'In person',
    video: 'By video',
  },
  hint: {
    in_person: 'An offer counts as a reply, so it shares the exact address.',
    video:
      'The link shows once a time is booked. An offer counts as a reply, so it shares the exact address.',
  },
  link: 'Video link',
  invalidLink: 'Paste just the link to the call, starting with https://.',
  timesLabel: 'Up to five times, 30 minutes each',
  day: 'Day %{number}',
  time: 'Time %{number}',
  removeTime: 'Remove time %{number}',
  addTime: 'Add a time',
  timeInPast: 'One of these times has passed. Choose a later one.',
  tooFarAhead: 'Choose times within the next %{limit} days.',
  send: 'Send times',
} as const;

export const enquiries = {
  title: 'Enquiries',
  count: {
    one: '1 enquiry',
    other: '%{count} enquiries',
  },
  unansweredCount: '%{count} unanswered',
  unanswered: 'Unanswered',
  answered: 'Answered',
  viewingAt: 'Viewing on %{time}',
  emptyTitle: 'No open enquiries',
  emptyMessage: 'When someone writes about this place, you’ll find them here.',
  rented: {
    title: 'Mark as rented?',
    message: {
      one: 'We’ll tell the person who asked and cancel any viewing.',
      other: 'We’ll tell the %{count} people who asked and cancel any viewings.',
    },
    confirm: 'Mark and tell them',
  },
} as const;

export const availability = {
  title: 'Still available?',
  message: 'Without an answer, we’ll pause this listing on %{date}.',
  confirm: 'Yes, still available',
  done: 'Thanks. Your place stays in search.',
} as const;
