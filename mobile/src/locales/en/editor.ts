export const editor = {
  saveDraft: 'Save draft',
  saveChanges: 'Save changes',
  publish: 'Publish',
  restored: 'We kept what you had entered.',
  stepLabel: {
    complete: 'Step %{position}, %{title}',
    incomplete: 'Step %{position}, %{title}, not filled in',
    invalid: 'Step %{position}, %{title}, needs another look',
  },
  required: {
    city: 'Choose the city.',
    address: 'Enter the street and the house number.',
    pin: 'Move the map until the pin is on your place.',
    price: 'Enter the monthly rent.',
    photos: 'Add at least one photo.',
    title: 'Give your place a title.',
  },
  type: {
    step: 'Type',
    label: 'What are you letting?',
    explanation: {
      room: 'A private bedroom in a home that is shared with others.',
      studio: 'One room with its own kitchen and bathroom.',
      flat: 'The whole home, for one student or a group.',
    },
    furnished: 'Furnished',
    furnishedHint: 'At least a bed, a desk and a wardrobe',
  },
  address: {
    step: 'Address',
    label: 'Street and house number',
    status: {
      idle: 'Type the address and we’ll place the pin.',
      searching: 'Looking for this address…',
      found: 'Found it. Move the map if the pin is off.',
      placed: 'Move the map if the pin is off.',
      notFound: 'We couldn’t find this address. Move the map until the pin is on your place.',
      rateLimited:
        'You’ve looked up a lot of addresses this hour. Move the map until the pin is on your place.',
      unavailable:
        'We can’t look up addresses right now. Move the map until the pin is on your place.',
    },
    map: 'Map with the pin of your place',
    move: {
      north: 'Move the pin north',
      south: 'Move the pin south',
      east: 'Move the pin east',
      west: 'Move the pin west',
    },
    matches: 'Which one is it?',
    universities: 'Nearby universities, up to %{limit}',
    allUniversities: 'Show all',
    retryUniversities: 'Couldn’t load the universities. Try again',
    afterReply: 'Exact address only after I reply',
    afterReplyHint:
      'Otherwise students get it as soon as they message you. Until then they only see the street.',
  },
  price: {
    step: 'Price',
    rent: 'Monthly rent',
    rentHint: 'What the tenant pays you each month.',
    deposit: 'Deposit',
    depositLimit: 'At most %{limit}, six times the rent.',
    billsIncluded: 'Bills included',
  },
  dates: {
    step: 'Dates',
    message: 'When can someone move in?',
    from: 'Available from',
    hasEnd: 'It has an end date',
    hasEndHint: 'For a sublet, such as a semester abroad',
    until: 'Available until',
  },
  photos: {
    step: 'Photos',
    emptyMessage: 'Show the room in daylight first, then the kitchen and the bathroom.',
    message: 'Tap a photo to move or remove it.',
  },
  description: {
    step: 'Details',
    title: 'Title',
    titlePlaceholder: 'Bright room in a flat of three',
    text: 'Description (optional)',
    textPlaceholder: 'The size, who lives there, what is close by',
    textHint: 'Everyone can read this, so leave out the house number and your phone number.',
  },
  proof: {
    step: 'Proof',
    message:
      'Optional. Add a lease or a bill with your name and this address, and students will see that we checked it.',
    privacy: 'Only our moderators can open it. We delete it 30 days after their decision.',
  },
  preview: {
    step: 'Preview',
    notice: 'Students will see your listing like this.',
    reviewNotice: 'A moderator checks your listing first. Then students see it like this.',
  },
  review: {
    title: 'This needs a new review',
    while_listed:
      'Your listing loses its Verified badge until a moderator has checked the changes. It isn’t taken out of search.',
    before_listing:
      'Students won’t see your listing until a moderator has checked the new type, address or photos.',
    confirm: 'Save anyway',
  },
  saved: {
    draft: 'Draft saved.',
    pending: 'Sent for review. We’ll tell you once it’s checked.',
    changes: 'Changes saved.',
  },
} as const;

export const myListings = {
  emptyTitle: 'No listings yet',
  emptyMessage: 'Have a room to spare? Listing it takes about two minutes.',
  unfinishedTitle: 'You started a listing',
  continueUnfinished: 'Continue where you left off',
  emptyAction: 'List your place',
  group: {
    rejected: { title: 'Needs changes', hint: 'Fix what the moderator found, then resubmit.' },
    pending: { title: 'Pending review', hint: 'Students will see these once they’re checked.' },
    active: { title: 'Active', hint: 'Students can find these in search.' },
    paused: { title: 'Paused', hint: 'Hidden from search until you resume.' },
    draft: { title: 'Drafts', hint: 'Only you can see these.' },
    rented: { title: 'Rented', hint: 'Publish again when the place is free.' },
  },
  untitled: 'Untitled listing',
  pending: 'Pending',
  inReview: 'Changes in review',
  rejectionTitle: 'From the moderator',
  menuLabel: 'Actions for %{title}',
  edit: 'Edit',
  fix: 'Edit and resubmit',
  view: 'View listing',
  publishLabel: { rejected: 'Resubmit', rented: 'Publish again' },
  action: { pause: 'Pause', resume: 'Resume', 'mark-rented': 'Mark as rented' },
  done: {
    active: 'Your listing is back in search.',
    paused: 'Paused. Students can’t find it now.',
    rented: 'Marked as rented.',
  },
  delete: {
    label: 'Delete',
    title: 'Delete this listing?',
    message: '“%{title}” and its photos will be gone for good. Your chats about it stay.',
    done: 'Listing deleted.',
  },
} as const;
