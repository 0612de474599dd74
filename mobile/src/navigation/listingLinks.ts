import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

const LISTING_LINK =
  /^semestead:\/\/listings\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/i;

/** Holds a link until the user is through sign-in and onboarding. */
const usePendingLink = create<{ listingId: string | null }>(() => ({ listingId: null }));

export function buildListingLink(listingId: string): string {
  return `semestead://listings/${listingId}`;
}

/** Ignores every address that is not a link to a listing. */
export function receiveLink(url: string): void {
  const listingId = LISTING_LINK.exec(url)?.[1];
  if (listingId) {
    usePendingLink.setState({ listingId: listingId.toLowerCase() });
  }
}

/** Opens a received link. Render it after the navigator, which must mount first. */
export function ListingLinkHandler(): null {
  const navigation = useNavigation();
  const listingId = usePendingLink((link) => link.listingId);
  useEffect(() => {
    if (listingId) {
      usePendingLink.setState({ listingId: null });
      navigation.navigate('ListingDetail', { listingId });
    }
  }, [listingId, navigation]);
  return null;
}
