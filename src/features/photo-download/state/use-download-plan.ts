import { useEffect, useState } from 'react';

import { useCatalog } from '@/shared/store';

import { planDownload, type DownloadPlan, type DownloadServices } from '../api/plan-download';
import { getFailureReason, type FailureReason } from '../model/download-error';

/** Requests the manifest on mount. `plan` and `failure` are both undefined until it answers. */
export function useDownloadPlan(services: DownloadServices, speciesIds: readonly string[]) {
  const catalog = useCatalog();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ plan?: DownloadPlan; failure?: FailureReason }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    planDownload(services, catalog, speciesIds, { signal }).then(
      (plan) => signal.aborted || setResult({ plan }),
      (error: unknown) => signal.aborted || setResult({ failure: getFailureReason(error) })
    );
    return () => controller.abort();
  }, [services, catalog, speciesIds, attemptCount]);

  function retryPlan() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retryPlan };
}
