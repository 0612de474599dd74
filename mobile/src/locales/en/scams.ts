export const scamWarning = {
  title: {
    advance_payment: 'Be careful with paying before a viewing',
    wire_service: 'Be careful with cash transfers and crypto',
    gift_card: 'Be careful with gift cards',
    keys_by_post: 'Be careful with keys by post',
    off_app_contact: 'Be careful with leaving the app',
  },
  advice: 'This is common in scams. Only pay once you’ve seen the place and signed a contract.',
  report: 'Report',
} as const;

export const riskSignals = {
  title: 'Risk signals',
  count: { one: '%{count} risk signal', other: '%{count} risk signals' },
  footnote: 'Found automatically. A signal isn’t proof.',
  reusedPhoto: {
    title: 'Photo used by another account',
    description: 'It was uploaded first for “%{title}”.',
    thisPhoto: 'This listing',
    otherPhoto: 'Other listing',
    open: 'Open the other listing',
  },
  lowRent: {
    title: 'Rent under half the local median',
    description: 'It asks %{price}. The median for this type here is %{median}.',
  },
  wording: {
    advance_payment: 'Payment before a viewing',
    wire_service: 'Cash transfer or crypto',
    gift_card: 'Gift cards',
    keys_by_post: 'Keys by post',
    off_app_contact: 'Contact outside the app',
  },
  quote: '“%{sentence}”',
} as const;

export const priceRange = {
  room: 'Most rooms in %{city} ask %{min} to %{max}.',
  studio: 'Most studios in %{city} ask %{min} to %{max}.',
  flat: 'Most whole flats in %{city} ask %{min} to %{max}.',
} as const;
