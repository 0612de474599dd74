import type { Schema } from '../../api/types';

/** What needs the lister's attention comes first. */
const STATUS_ORDER = ['rejected', 'pending', 'active', 'paused', 'draft', 'rented'] as const;

type GroupedItem =
  | { kind: 'heading'; id: string; status: Schema<'ListingStatus'> }
  | { kind: 'listing'; id: string; listing: Schema<'Listing'> };

/** Returns each status that has listings, followed by its listings. */
export function groupByStatus(listings: Schema<'Listing'>[]): GroupedItem[] {
  return STATUS_ORDER.flatMap((status): GroupedItem[] => {
    const items = listings
      .filter((listing) => listing.status === status)
      .map((listing): GroupedItem => ({ kind: 'listing', id: listing.id, listing }));
    return items.length > 0 ? [{ kind: 'heading', id: status, status }, ...items] : [];
  });
}
