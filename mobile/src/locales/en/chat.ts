export const chats = {
  filter: { all: 'All', listing: 'Places', roommate: 'Roommates' },
  role: { seeker: 'Seeker', lister: 'Lister', roommate: 'Match' },
  typing: 'typing…',
  ownPreview: 'You: %{text}',
  draftPreview: 'Draft: %{text}',
  queuedPreview: 'Queued: %{text}',
  failedPreview: 'Not sent: %{text}',
  findPlace: 'Find a place',
  empty: {
    all: {
      title: 'No chats yet',
      message: 'Chats about places, and with your roommate matches, appear here.',
    },
    listing: {
      title: 'No chats about places',
      message: 'They start with a message from the page of a listing.',
    },
    roommate: {
      title: 'No roommate chats',
      message: 'When you and another student like each other, say hello.',
    },
  },
} as const;

export const conversation = {
  messageLister: 'Message %{name}',
  deletedUser: 'Deleted user',
  deletedUserMessage: 'Message from a deleted user',
  removedMessage: 'This message was removed',
  verifiedStudent: 'Verified student',
  offline: 'You’re offline. Messages will be sent later.',
  online: 'Online',
  lastSeenToday: 'Last seen at %{time}',
  lastSeenYesterday: 'Last seen yesterday',
  lastSeenOn: 'Last seen %{date}',
  typing: '%{name} is typing…',
  today: 'Today',
  yesterday: 'Yesterday',
  photo: 'Photo',
  openPhoto: 'Open photo',
  showLatest: 'Show the latest messages',
  readCaption: '%{time}, Read',
  state: {
    queued: 'Queued',
    sent: 'Sent',
    delivered: 'Delivered',
    failed: 'Not sent',
  },
  discard: {
    label: 'Delete',
    confirm: 'Delete message',
    title: 'Delete this message?',
    message: 'It hasn’t been sent, and will be removed from this phone.',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    attach: 'Add a photo',
    tooLong: {
      one: 'This is 1 character too long for one message.',
      other: 'This is %{count} characters too long for one message.',
    },
  },
  notice: {
    refused: 'Your message couldn’t be delivered in this chat.',
    invalid: 'Your message has something in it that we can’t send. Delete it and write it again.',
    rateLimited: 'You’ve sent a lot just now. Your message will go out in %{duration}.',
    closed: 'This chat is closed. You can still read it.',
    blocked: 'You’ve blocked %{name}. You can unblock them from the menu above.',
  },
  listing: {
    rent: '%{price} a month',
    paused: 'Paused',
    rented: 'Rented',
    removed: 'This listing was removed',
    unavailable: 'This listing isn’t available right now',
  },
  start: {
    title: 'Say hello to %{name}',
    listing: 'Say a little about yourself, and when you’d like to move in.',
    roommate: 'You liked each other. Ask what they’re looking for in a place.',
  },
  gone: {
    title: 'This chat has ended',
    message: 'It’s no longer available.',
    action: 'See your chats',
  },
} as const;

export const notifications = {
  title: 'Notifications',
  channel: 'Messages, matches and listings',
  turnOn: 'Turn on notifications',
  sectionTitle: 'Tell me about',
  footnote: 'These apply to notifications and to emails, on all your devices.',
  setting: {
    messages: { label: 'Messages', description: 'Someone writes to you' },
    matches: { label: 'Matches', description: 'A student likes you back' },
    listingStatus: { label: 'My listings', description: 'A listing is approved or needs changes' },
  },
  off: {
    title: 'Notifications are off on this phone',
    undetermined: 'Turn them on to hear about replies right away.',
    denied: 'Allow them for Semestead in your phone’s settings.',
  },
  offer: {
    title: 'Don’t miss a reply',
    message:
      'Hear right away about messages, matches and your listings. You choose which in Profile & privacy.',
  },
} as const;
