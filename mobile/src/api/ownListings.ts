import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { currentUserKey } from './currentUser';
import { hasErrorCode } from './errors';
import { listingKeys } from './listings';
import { fetchAllPages } from './paging';
import type { Schema } from './types';

type Listing = Schema<'Listing'>;

export const ownListingsKey = ['ownListings'];

/** Loads every page, because the screen groups the listings by status. */
export function useOwnListings(): UseQueryResult<Listing[]> {
  return useQuery({
    queryKey: ownListingsKey,
    queryFn: () =>
      fetchAllPages((query) =>
        callApi((client) => client.GET('/me/listings', { params: { query } })),
      ),
  });
}

/** Never cached: a form that started from an old copy would undo later edits. */
export function useEditableListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['editableListing', id],
    queryFn: () => callApi((client) => client.GET('/listings/{id}', { params: { path: { id } } })),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** The part of `exactAddress` that every seeker sees. */
export function usePublicStreet(exactAddress: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: ['publicStreet', exactAddress],
    queryFn: () =>
      callApi((client) => client.POST('/listings/public-street', { body: { exactAddress } })),
    select: ({ street }) => street,
    meta: { isTransient: true },
  });
}

function updateCachedListings(
  queryClient: QueryClient,
  update: (listings: Listing[]) => Listing[],
): void {
  queryClient.setQueryData<Listing[]>(ownListingsKey, (listings) => listings && update(listings));
  void queryClient.invalidateQueries({ queryKey: ownListingsKey });
  void queryClient.invalidateQueries({ queryKey: listingKeys.all });
}

function cacheListing(queryClient: QueryClient, listing: Listing): void {
  updateCachedListings(queryClient, (listings) =>
    listings.some(({ id }) => id === listing.id)
      ? listings.map((cached) => (cached.id === listing.id ? listing : cached))
      : [listing, ...listings],
  );
}

/** The server gives the role with the first listing. */
function cacheListerRole(queryClient: QueryClient): void {
  queryClient.setQueryData<Schema<'User'>>(currentUserKey, (user) =>
    user && !user.roles.includes('lister') ? { ...user, roles: [...user.roles, 'lister'] } : user,
  );
}

function sendListingAction(id: string, action: Schema<'ListingAction'>): Promise<Listing> {
  return callApi((client) => client.POST(`/listings/{id}/${action}`, { params: { path: { id } } }));
}

export async function checkListingEdit(
  id: string,
  body: Schema<'ListingPatch'>,
): Promise<Schema<'ReviewRequirement'>> {
  const { review } = await callApi((client) =>
    client.POST('/listings/{id}/check-edit', { params: { path: { id } }, body }),
  );
  return review;
}

/** `clientId` names a new listing, so that a retry cannot create a second one. */
type ListingTarget = { id: string } | { clientId: string };

export async function saveListing(
  queryClient: QueryClient,
  target: ListingTarget,
  patch: Schema<'ListingPatch'>,
): Promise<Listing> {
  const listing = await callApi((client) =>
    'id' in target
      ? client.PATCH('/listings/{id}', { params: { path: target }, body: patch })
      : client.POST('/listings', { body: { ...patch, ...target } }),
  );
  cacheListerRole(queryClient);
  cacheListing(queryClient, listing);
  return listing;
}

/** Does nothing if an earlier attempt, whose response was lost, has published the listing. */
export async function publishListing(queryClient: QueryClient, listing: Listing): Promise<Listing> {
  if (!listing.allowedActions.includes('publish')) {
    return listing;
  }
  const publishedListing = await sendListingAction(listing.id, 'publish');
  cacheListing(queryClient, publishedListing);
  return publishedListing;
}

export function useListingAction(
  id: string,
): UseMutationResult<Listing, Error, Schema<'ListingAction'>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => sendListingAction(id, action),
    onSuccess: (listing) => cacheListing(queryClient, listing),
    // A refusal means that the listing has changed elsewhere.
    onError: () => void queryClient.invalidateQueries({ queryKey: ownListingsKey }),
  });
}

export function useConfirmAvailability(
  id: string,
  onConfirmed: () => void,
): UseMutationResult<Listing, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      callApi((client) =>
        client.POST('/listings/{id}/confirm-availability', { params: { path: { id } } }),
      ),
    onSuccess: (listing) => {
      cacheListing(queryClient, listing);
      if (listing.status === 'active') {
        onConfirmed();
      }
    },
  });
}

export function useDeleteListing(
  id: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await callApi((client) =>
        client.DELETE('/listings/{id}', { params: { path: { id } } }),
      ).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      });
    },
    onSuccess: () => {
      updateCachedListings(queryClient, (listings) =>
        listings.filter((listing) => listing.id !== id),
      );
      onDeleted();
    },
  });
}
