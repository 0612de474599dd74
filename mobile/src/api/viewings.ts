import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { conversationKeys } from './conversations';
import type { Schema } from './types';

type Viewing = Schema<'Viewing'>;
type Offer = Omit<Schema<'ViewingOffer'>, 'timeZone'>;

/** Under the conversations, so that a reconnection and a block refresh the viewings too. */
export const viewingKeys = {
  all: [...conversationKeys.all, 'viewings'],
  detail: (id: string): string[] => [...viewingKeys.all, id],
};

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function useViewing(id: string): UseQueryResult<Viewing> {
  return useQuery({
    queryKey: viewingKeys.detail(id),
    queryFn: () => callApi((client) => client.GET('/viewings/{id}', { params: { path: { id } } })),
  });
}

function useViewingWrite<Input>(
  sendRequest: (input: Input) => Promise<Viewing>,
  handlesError = false,
): UseMutationResult<Viewing, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    meta: { handlesError },
    onSuccess: (viewing) => queryClient.setQueryData(viewingKeys.detail(viewing.id), viewing),
    // A refusal means that the viewing has changed elsewhere.
    onError: () => void queryClient.invalidateQueries({ queryKey: viewingKeys.all }),
  });
}

export function useOfferViewing(conversationId: string): UseMutationResult<Viewing, Error, Offer> {
  return useViewingWrite(
    (offer: Offer) =>
      callApi((client) =>
        client.POST('/conversations/{id}/viewings', {
          params: { path: { id: conversationId } },
          body: { ...offer, timeZone: getTimeZone() },
        }),
      ),
    true,
  );
}

export function useBookViewing(id: string): UseMutationResult<Viewing, Error, string> {
  return useViewingWrite((startsAt: string) =>
    callApi((client) =>
      client.POST('/viewings/{id}/book', {
        params: { path: { id } },
        body: { startsAt, timeZone: getTimeZone() },
      }),
    ),
  );
}

export function useCancelViewing(id: string): UseMutationResult<Viewing, Error, void> {
  return useViewingWrite<void>(() =>
    callApi((client) => client.POST('/viewings/{id}/cancel', { params: { path: { id } } })),
  );
}
