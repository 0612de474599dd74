export const listing = {
  type: { room: 'Room', studio: 'Studio', flat: 'Whole flat' },
  typeInCity: {
    room: 'Room in %{city}',
    studio: 'Studio in %{city}',
    flat: 'Whole flat in %{city}',
  },
  typeOnStreet: {
    room: 'Room on %{street}',
    studio: 'Studio on %{street}',
    flat: 'Whole flat on %{street}',
  },
  perMonth: 'a month',
  perMonthWithBills: 'a month, bills included',
  distance: '%{km} km from %{university}',
  availability: {
    now: 'Free now',
    nowUntil: 'Free until %{until}',
    from: 'From %{from}',
    between: '%{from} to %{until}',
  },
  verified: 'Verified',
  save: 'Save place',
  unsave: 'Remove from saved',
  edit: 'Edit listing',
  menuTitle: 'This place',
  share: 'Share',
  availableFrom: 'Available from',
  availableUntil: 'Available until',
  now: 'Now',
  deposit: 'Deposit',
  noDeposit: 'None',
  furnished: 'Furnished',
  billsIncluded: 'Bills included',
  lister: 'Lister',
  studentLister: 'Lister, verified student',
  location: {
    title: 'Where it is',
    map: 'Map of the area',
    near: 'Near %{universities}',
    afterMessage: 'The circle shows the area. You get the exact address once you send a message.',
    afterReply: 'The circle shows the area. You get the exact address once the lister replies.',
  },
  badge: {
    title: 'What we checked',
    verified: 'Verified listing',
    edited: 'Recently edited',
    summary: {
      withProof: 'Details and proof of address checked',
      withoutProof: 'Details checked, no proof of address',
      edited: 'We haven’t checked the latest changes yet',
    },
    points: {
      reviewed: {
        label: 'A moderator reviewed it',
        description: 'They went through the photos, the text, the rent and the address.',
      },
      edited: {
        label: 'The text or the rent changed',
        description:
          'A moderator approved this place earlier. The badge returns after a new check.',
      },
      withProof: {
        label: 'Proof of address checked',
        description: 'The lister sent us a document that ties them to this address.',
      },
      withoutProof: {
        label: 'No proof of address',
        description: 'We haven’t seen a document that ties the lister to this address.',
      },
      viewing: {
        label: 'See it before you pay',
        description: 'We don’t visit places. Never send money before a viewing and a contract.',
      },
    },
  },
  unavailable: {
    rented: { tag: 'Rented', message: 'This place has been taken.' },
    paused: { tag: 'Paused', message: 'This place is off the market for now. It may come back.' },
  },
  unlisted: {
    draft: 'Draft',
    pending: 'Waiting for review',
    rejected: 'Not approved',
    message: 'Students can’t see this place yet.',
  },
  gone: {
    title: 'This place is gone',
    message: 'It has been removed or is no longer listed.',
    action: 'See other places',
  },
} as const;
