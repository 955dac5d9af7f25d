import { useEffect, useState } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import type { ServiceContext } from '../services/serviceContext';
import { useServiceQuery } from './useServiceQuery';

type AsyncResult<Value> =
  { status: 'loading' } | { status: 'done'; value: Value } | { status: 'failed'; error: unknown };

function collectParameters<Parameters extends unknown[]>(
  _context: ServiceContext,
  ...parameters: Parameters
): Parameters {
  return parameters;
}

/**
 * Like `useServiceQuery`, for an asynchronous `query`. The last result stays until the next one
 * arrives, so that a quick reload does not flash a loading state.
 */
export function useAsyncServiceQuery<Parameters extends unknown[], Value>(
  query: (context: ServiceContext, ...parameters: Parameters) => Promise<Value>,
  parameters: Parameters,
): AsyncResult<Value> {
  const context = useServiceContext();
  // This array is a new object exactly when the parameters or the archives have changed.
  const currentParameters = useServiceQuery(collectParameters<Parameters>, parameters);
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  useEffect(() => {
    let isCurrent = true;
    query(context, ...currentParameters).then(
      (value) => isCurrent && setResult({ status: 'done', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [query, context, currentParameters]);
  return result;
}
