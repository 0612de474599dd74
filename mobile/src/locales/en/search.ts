export const search = {
  allCities: 'All cities',
  changeCity: '%{city}, change city',
  sort: {
    title: 'Sort by',
    nearest: {
      label: 'Nearest first',
      summary: { one: '1 place, nearest first', other: '%{count} places, nearest first' },
    },
    cheapest: {
      label: 'Cheapest first',
      summary: { one: '1 place, cheapest first', other: '%{count} places, cheapest first' },
    },
    newest: {
      label: 'Newest first',
      summary: { one: '1 place, newest first', other: '%{count} places, newest first' },
    },
  },
  empty: {
    title: 'No places match these filters',
    filtered: 'Try a wider rent range or fewer filters.',
    reset: 'Reset filters',
    unfilteredTitle: 'No places yet',
    city: 'Be the first to know when a place is listed in %{city}.',
    everywhere: 'New places appear here as soon as we’ve checked them.',
    searchAllCities: 'Search all cities',
  },
} as const;

export const filters = {
  title: 'Filters',
  titleWithCount: 'Filters %{count}',
  reset: 'Reset',
  any: 'Any',
  rent: 'Rent',
  priceMin: 'Rent from',
  priceMax: 'Rent up to',
  priceOrder: 'This is below the lowest rent.',
  priceRange: { from: 'From %{min}', upTo: 'Up to %{max}', between: '%{min} to %{max}' },
  type: 'Type',
  moveIn: 'Moving in',
  moveOut: 'Staying until',
  dateOrder: 'Choose a date after you move in.',
  show: 'Show places',
  showCount: { one: 'Show 1 place', other: 'Show %{count} places' },
} as const;

export const map = {
  title: 'Map',
  label: 'Map of places',
  locate: 'Show my location',
  pin: 'Place for %{price} a month',
  cluster: { one: '1 place', other: '%{count} places close together' },
  clusterTitle: 'Places here',
  count: { one: '1 place in view', other: '%{count} places in view' },
  empty: 'No places in this area',
  loading: 'Looking for places…',
  error: 'Places didn’t load',
  offline: 'The map needs a connection',
} as const;

export const saved = {
  title: 'Saved places',
  emptyTitle: 'Nothing saved yet',
  emptyMessage: 'Tap the heart on a place to keep it here.',
  emptyAction: 'Browse places',
} as const;
