import type { ArchiveOverview } from '../../types/model';
import type { DateRange } from '../../types/time';

/** Returns the half-open range of an archive's mails and events, or null when it has none. */
export function getOverviewRange({ dateSpan }: ArchiveOverview): DateRange | null {
  return dateSpan && { start: dateSpan.first, end: dateSpan.last + 1 };
}
