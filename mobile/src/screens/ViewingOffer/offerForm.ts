import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import { getText } from '../../locales';

export const MAX_TIME_COUNT = 5;
export const VIEWING_MODES = ['in_person', 'video'] as const;

const VIEWING_DURATION_MINUTES = 30;
const FIRST_SUGGESTION_HOUR = 17;

export const offerSchema = z.object({
  mode: z.enum(VIEWING_MODES),
  videoUrl: z.string(),
  times: z.array(z.object({ startsAt: z.date() })),
});

export type OfferValues = z.infer<typeof offerSchema>;

/** Tomorrow afternoon, or the time at which the previous viewing ends. */
export function suggestTime(previous?: Date): Date {
  return previous
    ? addMinutes(previous, VIEWING_DURATION_MINUTES)
    : set(addDays(new Date(), 1), {
        hours: FIRST_SUGGESTION_HOUR,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
      });
}

/** The shared texts of these field errors speak of dates and amounts, not of times and links. */
export function describeOfferErrors(error: Error | null): { times?: string; videoUrl?: string } {
  if (!(error instanceof ApiError)) {
    return {};
  }
  const { times, videoUrl } = error.fields;
  return {
    times:
      times &&
      (times.code === 'too_large'
        ? getText('viewingOffer.tooFarAhead', { limit: times.limit ?? 0 })
        : getText('viewingOffer.timeInPast')),
    videoUrl: videoUrl && getText('viewingOffer.invalidLink'),
  };
}
