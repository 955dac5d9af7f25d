/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date without a time or zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A half-open interval: `start` is inclusive and `end` exclusive. A null bound is unlimited. */
export interface DateRange {
  start: Timestamp | null;
  end: Timestamp | null;
}
