export const common = {
  appName: 'Semestead',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  next: 'Next',
  notNow: 'Not now',
  save: 'Save',
  retry: 'Try again',
  retryNextPage: 'Couldn’t load more. Try again',
  loading: 'Loading',
  moreActions: 'More actions',
  openSettings: 'Open settings',
  clearField: 'Clear %{field}',
  offlineBanner: 'You’re offline. This may be out of date.',
  loadErrorTitle: 'This didn’t load',
  notCachedTitle: 'No connection',
  notCachedMessage: 'This will load as soon as you’re back online.',
  codeLabel: '6-digit code',
  resendCode: 'Send a new code',
  resendCodeIn: 'Send a new code in %{seconds} s',
  codeResent: 'We sent you a new code.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  recovery: {
    title: 'Something broke',
    message: 'Sorry about that. Your drafts and unsent messages are safe.',
    restart: 'Restart Semestead',
  },
} as const;

export const tabs = {
  search: 'Search',
  roommates: 'Roommates',
  chats: 'Chats',
  myListings: 'My listings',
  addListing: 'List a place',
  unread: '%{count} unread',
} as const;

export const photos = {
  addTitle: { one: 'Add a photo', other: 'Add photos' },
  library: 'Choose from library',
  camera: 'Take a photo',
  unreadable: 'That photo couldn’t be opened. Try another one.',
  denied: {
    camera: 'Allow the camera',
    library: 'Allow your photos',
    message: 'Semestead needs this permission to add a photo. You can turn it on in your settings.',
  },
} as const;
