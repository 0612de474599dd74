import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { readData, type Schemas } from './api.ts';
import { callDevService, type StackAddress } from './devService.ts';
import type { SignedInUser } from './users.ts';

type Viewing = Schemas['Viewing'];

/** Returns half past `hours`, in the local time zone, `dayCount` days from today. */
export function getViewingTime(dayCount: number, hours = 17): string {
  const time = { hours, minutes: 30, seconds: 0, milliseconds: 0 };
  return set(addDays(new Date(), dayCount), time).toISOString();
}

export function offerViewing(
  lister: SignedInUser,
  conversationId: string,
  fields: Partial<Schemas['ViewingOffer']> = {},
): Promise<Viewing> {
  return readData(
    lister.api.POST('/conversations/{id}/viewings', {
      params: { path: { id: conversationId } },
      body: { mode: 'in_person', times: [getViewingTime(3), getViewingTime(4, 10)], ...fields },
    }),
  );
}

/** Books the first offered time. */
export function bookViewing(seeker: SignedInUser, { id, times }: Viewing): Promise<Viewing> {
  const body = { startsAt: times[0]!.startsAt };
  return readData(seeker.api.POST('/viewings/{id}/book', { params: { path: { id } }, body }));
}

/** Opens "Still available?" now, which the server does only after 30 days without activity. */
export async function askAvailability(stack: StackAddress, listingId: string): Promise<void> {
  await callDevService(`${stack.devServiceUrl}/dev/availability-questions`, { listingId });
}
