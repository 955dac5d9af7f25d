/** The handle through which long-running work yields and is cancelled. */
export interface Task {
  /**
   * Lets the UI run once the time budget is used, and rejects with the code `cancelled` after a
   * cancellation. Call it between units of work of a few milliseconds each.
   */
  yieldIfDue(): Promise<void>;
}
