import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { getText } from '../../locales';
import { formatDuration } from '../../utils/dates';

const MIN_SHOWN_SECONDS = 60;

export function formatWaitingTime(submittedAt: string): string {
  const seconds = Math.max(differenceInSeconds(new Date(), submittedAt), MIN_SHOWN_SECONDS);
  return getText('moderation.waiting', { duration: formatDuration(seconds) });
}
