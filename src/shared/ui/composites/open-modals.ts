import { useEffect, useId, useSyncExternalStore } from 'react';

import { createValueStore } from '@/shared/lib';

/** The ids of the open modals, the topmost last. */
const openModalStore = createValueStore<string[]>([]);

export function useOpenModalCount(): number {
  return useSyncExternalStore(openModalStore.subscribe, () => openModalStore.getValue().length);
}

/** Counts the caller as a modal while `isOpen`. Returns true while a later modal covers it. */
export function useModalRegistration(isOpen: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    openModalStore.setValue([...openModalStore.getValue(), id]);
    return () => openModalStore.setValue(openModalStore.getValue().filter((other) => other !== id));
  }, [id, isOpen]);
  return useSyncExternalStore(openModalStore.subscribe, () =>
    openModalStore.getValue().slice(0, -1).includes(id)
  );
}
