import { useEffect, useEffectEvent } from 'react';

import { cleanUpImport } from '@/features/backup';
import { purgeDeletedData } from '@/features/data-deletion';
import { usePhotoRecovery } from '@/features/photo-capture';
import { useDependencies } from '@/shared/store';

/** Completes what the previous run left. A step that fails stays pending for the next start. */
export function useStartupRecovery(): void {
  const dependencies = useDependencies();
  const recoverPhotos = usePhotoRecovery();
  // In sequence: a pending deletion would remove a recovered photo whose row is not written yet.
  const runRecovery = useEffectEvent(async () => {
    await purgeDeletedData(dependencies).catch(() => undefined);
    await cleanUpImport(dependencies).catch(() => undefined);
    await recoverPhotos();
  });
  useEffect(() => void runRecovery(), []);
}
