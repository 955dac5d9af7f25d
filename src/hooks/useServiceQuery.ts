import { useMemo } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import type { ServiceContext } from '../services/serviceContext';
import type { DataTopic } from '../services/serviceState';
import { useServiceState } from '../stores/serviceStore';

/**
 * Returns the result of the synchronous service `query`, read again when `parameters` (compared as
 * JSON) or one of `topics` change. `query` must be a module-level function. An error reaches the
 * screen's error boundary, which shows its message.
 */
export function useServiceQuery<Parameters extends unknown[], Result>(
  query: (context: ServiceContext, ...parameters: Parameters) => Result,
  parameters: Parameters,
  topics: readonly DataTopic[] = ['archives'],
): Result {
  const context = useServiceContext();
  const revisions = useServiceState((state) =>
    topics.map((topic) => state.revisions[topic]).join(),
  );
  const queryKey = JSON.stringify({ parameters: { ...parameters }, revisions });
  return useMemo(
    () => query(context, ...parseParameters<Parameters>(queryKey)),
    [query, context, queryKey],
  );
}

/** The parameters are stored by index, because a JSON array would turn undefined into null. */
function parseParameters<Parameters>(queryKey: string): Parameters {
  const { parameters } = JSON.parse(queryKey) as { parameters: Record<number, unknown> };
  return Object.assign([], parameters) as Parameters;
}
