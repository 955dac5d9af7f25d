import { useEffect, useState } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { showErrorToast } from '../../hooks/feedback';
import { measureScope, type ScopeSizes } from '../../services/export/estimateJob';
import type { JobScope } from '../../types/job';

/** Returns the latest measured sizes, which belong to an earlier scope while `isMeasuring`. */
export function useScopeSizes(scope: JobScope): { sizes: ScopeSizes | null; isMeasuring: boolean } {
  const context = useServiceContext();
  const [result, setResult] = useState<{ scope: JobScope; sizes: ScopeSizes | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void measureScope(context, scope)
      .catch((error: unknown) => {
        showErrorToast(error);
        return null;
      })
      .then((sizes) => isCurrent && setResult({ scope, sizes }));
    return () => {
      isCurrent = false;
    };
  }, [context, scope]);

  return { sizes: result?.sizes ?? null, isMeasuring: result?.scope !== scope };
}
