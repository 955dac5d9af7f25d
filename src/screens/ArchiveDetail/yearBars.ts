import type { ArchiveOverview } from '../../types/model';

const MAX_BAR_COUNT = 24;

export interface YearBar {
  label: string;
  count: number;
}

/**
 * Returns one bar for each year from the first mail to the last, empty years included. A few mails
 * with a wrong clock can make that span decades too long, so the bars then cover the window of
 * years with the most mails, and its first and last bar include the years outside it.
 */
export function listYearBars(mailPerYear: ArchiveOverview['mailPerYear']): YearBar[] {
  const countMailsInYears = (firstYear: number, lastYear: number): number =>
    mailPerYear
      .filter(({ year }) => year >= firstYear && year <= lastYear)
      .reduce((sum, { count }) => sum + count, 0);
  const countMailsInWindow = (firstYear: number): number =>
    countMailsInYears(firstYear, firstYear + MAX_BAR_COUNT - 1);

  const years = mailPerYear.map(({ year }) => year);
  if (years.length === 0) {
    return [];
  }
  const firstYear = years.reduce((peakYear, year) =>
    countMailsInWindow(year) > countMailsInWindow(peakYear) ? year : peakYear,
  );
  const lastYear = Math.max(...years.filter((year) => year < firstYear + MAX_BAR_COUNT));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    const hasEarlier = year === firstYear && year > years[0]!;
    const hasLater = year === lastYear && year < years[years.length - 1]!;
    return {
      label: `${hasEarlier ? '≤' : ''}${hasLater ? '≥' : ''}${year}`,
      count: countMailsInYears(hasEarlier ? -Infinity : year, hasLater ? Infinity : year),
    };
  });
}
