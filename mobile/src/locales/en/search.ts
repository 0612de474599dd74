export const search = {
  empty: {
    title: 'No places match these filters',
  },
} as const;
