export const report = {
  action: { listing: 'Report this place', user: 'Report %{name}', message: 'Report this message' },
  question: {
    listing: 'What’s wrong with this place?',
    user: 'What’s wrong?',
    message: 'What’s wrong with this message?',
  },
  explanation: {
    listing: '%{name} won’t be told who reported it.',
    user: 'Moderators will see their profile and your latest messages. %{name} won’t be told who reported them.',
    message:
      'Moderators will see it and the messages before it. %{name} won’t be told who reported it.',
  },
  reason: {
    scam: 'Scam or asks for money',
    inaccurate: 'Wrong details or photos',
    unavailable: 'No longer available',
    impersonation: 'Fake profile',
    harassment: 'Harassment or threats',
    discrimination: 'Discrimination',
    inappropriate: 'Sexual or offensive content',
    spam: 'Spam',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  details: 'Details (optional)',
  send: 'Send report',
  sent: {
    title: 'Thanks for telling us',
    message: 'A moderator will look at it.',
    blockOffer: 'A moderator will look at it. You can also block %{name}, who won’t be told.',
  },
  messageMenu: { title: 'Message from %{name}', share: 'Copy or share' },
} as const;

export const block = {
  action: 'Block %{name}',
  confirm: {
    title: 'Block %{name}?',
    message:
      'You won’t see each other’s places or profiles, and can’t message each other. A match ends for good. They won’t be told.',
    action: 'Block',
  },
  done: 'You blocked %{name}.',
  unblock: {
    action: 'Unblock',
    actionFor: 'Unblock %{name}',
    title: 'Unblock %{name}?',
    message: 'Your chats about places open again. A match doesn’t come back.',
    done: 'You unblocked %{name}.',
  },
  list: {
    title: 'Blocked users',
    since: 'Since %{date}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'You can block someone from the menu of their chat, profile or place.',
  },
} as const;

export const accountData = {
  download: { label: 'Download my data', description: 'A file with what we store about you.' },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'This happens at once and can’t be undone.',
    erasedTitle: 'What goes',
    erased: {
      profile: 'Your name, email address and profile',
      listings: 'Your listings, photos and documents',
      activity: 'Your saved places, swipes and matches',
      messages: 'Every message you sent',
    },
    keptTitle: 'What stays',
    kept: 'The other people in your chats keep their own messages and see “Deleted user”. A copy of anything that was reported is kept for 90 days after the decision. If a report leads to a suspension, your email addresses can’t be used again.',
    keptSuspended: 'Because your account is suspended, this email address can’t sign up again.',
    action: 'Delete my account',
    confirm: {
      title: 'Delete for good?',
      message: 'The account of %{email} can’t be brought back.',
      action: 'Delete for good',
    },
    done: 'Your account has been deleted.',
  },
} as const;

export const suspension = {
  title: 'Your account is suspended',
  message: 'Others can’t see your places or your profile, and your chats are closed.',
  reason: 'The moderator’s reason',
  appeal: 'Think it’s a mistake? Contact us',
} as const;

export const universityRequest = {
  action: 'My university is missing',
  message: 'We’ll email you when we’ve added it. Until then, you can look for places in your city.',
  name: 'University name',
  website: 'Website (optional)',
  websiteFormat: 'Enter a web address like uni.example.',
  cityRequired: 'Choose its city, or the nearest one.',
  send: 'Ask us to add it',
  sent: 'Thanks. We’ll email you about it.',
  pending: 'You asked for %{name}',
} as const;
