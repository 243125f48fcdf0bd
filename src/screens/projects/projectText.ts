import { addDays, differenceInDays, format, isThisYear, isToday, isYesterday } from 'date-fns';

import { RECENTLY_DELETED_DAY_COUNT } from '@/src/storage/types';
import { formatCount } from '@/src/utils/text';

/** Formats the ISO time `updatedAt` as "today", "yesterday", "3 Mar" or "3 Mar 2025". */
export function formatModifiedDate(updatedAt: string): string {
  if (isToday(updatedAt)) return 'today';
  if (isYesterday(updatedAt)) return 'yesterday';
  return format(updatedAt, isThisYear(updatedAt) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats the time until a project deleted at `deletedAt` is purged, as "30 days left". */
export function formatDaysLeft(deletedAt: string): string {
  const purgeDate = addDays(deletedAt, RECENTLY_DELETED_DAY_COUNT);
  const dayCount = Math.min(
    differenceInDays(purgeDate, new Date()) + 1,
    RECENTLY_DELETED_DAY_COUNT,
  );
  return `${formatCount(dayCount, 'day')} left`;
}
