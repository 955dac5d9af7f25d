import {
  DAY_MS,
  getDateParts,
  getMonthLength,
  getWeekday,
  MINUTE_MS,
  WEEKDAY_CODES,
} from '../../calendar/localDays';
import { getTimeOfDay, type WallTime } from '../../calendar/wallTime';
import type { ZoneTransition } from '../../types/eventRecords';

/** A shorter run takes fewer lines as dates than as a rule. */
const MIN_RULE_YEAR_COUNT = 4;
const YEAR_MS = 366 * DAY_MS;

/** Transitions between the same two offsets, which one STANDARD or DAYLIGHT component lists. */
export interface Observance {
  isDaylight: boolean;
  transitions: ZoneTransition[];
  /** The `BY` parts of a yearly rule that gives exactly these transitions; null if none does. */
  yearlyRule: string | null;
}

/** Transitions in consecutive years, with every rule that gives them all, most usual first. */
interface Run {
  isDaylight: boolean;
  transitions: ZoneTransition[];
  lastYear: number;
  rules: string[];
}

/** An onset is read on the clock that is in force before it. */
export function getOnset({ instant, offsetBefore }: ZoneTransition): WallTime {
  return instant + offsetBefore * MINUTE_MS;
}

function listMatchingRules(day: number): string[] {
  const { year, month, dayOfMonth } = getDateParts(day);
  const monthLength = getMonthLength(year, month);
  const weekday = WEEKDAY_CODES[getWeekday(day)];
  const rules = dayOfMonth > monthLength - 7 ? [`BYDAY=-1${weekday}`] : [];
  if (dayOfMonth <= 28) {
    rules.push(`BYDAY=${Math.ceil(dayOfMonth / 7)}${weekday}`);
  }
  // A rule such as "the first Friday on or after the 23rd" is a window of seven days.
  for (
    let first = Math.max(dayOfMonth - 6, 1);
    first <= Math.min(dayOfMonth, monthLength - 6);
    first += 1
  ) {
    const window = [0, 1, 2, 3, 4, 5, 6].map((offset) => first + offset);
    rules.push(`BYMONTHDAY=${window.join(',')};BYDAY=${weekday}`);
  }
  return rules.map((rule) => `BYMONTH=${month};${rule}`);
}

/** The IANA flag is not bundled, so daylight time is a move forward that is undone within a year. */
function startsDaylightTime(transition: ZoneTransition, next: ZoneTransition | undefined): boolean {
  return (
    transition.offsetAfter > transition.offsetBefore &&
    (next === undefined || next.instant - transition.instant < YEAR_MS)
  );
}

function findRuns(transitions: readonly ZoneTransition[]): Run[] {
  const runs: Run[] = [];
  const latestRuns = new Map<string, Run>();
  transitions.forEach((transition, index) => {
    const onset = getOnset(transition);
    const day = Math.floor(onset / DAY_MS);
    const { year, month } = getDateParts(day);
    const rules = listMatchingRules(day);
    const key = [
      transition.offsetBefore,
      transition.offsetAfter,
      month,
      getTimeOfDay(onset),
    ].join();
    const run = latestRuns.get(key);
    const sharedRules =
      run?.lastYear === year - 1 ? run.rules.filter((rule) => rules.includes(rule)) : [];
    if (run && sharedRules.length > 0) {
      run.transitions.push(transition);
      run.lastYear = year;
      run.rules = sharedRules;
    } else {
      const isDaylight = startsDaylightTime(transition, transitions[index + 1]);
      const newRun = { isDaylight, transitions: [transition], lastYear: year, rules };
      runs.push(newRun);
      latestRuns.set(key, newRun);
    }
  });
  return runs;
}

/** Covers `transitions` with yearly rules where they repeat, and with lists of dates elsewhere. */
export function groupObservances(transitions: readonly ZoneTransition[]): Observance[] {
  const observances: Observance[] = [];
  const dateLists = new Map<string, Observance>();
  for (const run of findRuns(transitions)) {
    const { offsetBefore, offsetAfter } = run.transitions[0]!;
    const key = [run.isDaylight, offsetBefore, offsetAfter].join();
    const yearlyRule = run.transitions.length >= MIN_RULE_YEAR_COUNT ? run.rules[0]! : null;
    const dateList = yearlyRule === null ? dateLists.get(key) : undefined;
    if (dateList) {
      dateList.transitions.push(...run.transitions);
      continue;
    }
    const observance = { isDaylight: run.isDaylight, transitions: run.transitions, yearlyRule };
    observances.push(observance);
    if (yearlyRule === null) {
      dateLists.set(key, observance);
    }
  }
  return observances;
}
