import { useCallback } from 'react';
import { useOverlayStores } from '../store/contexts';
import type { Confirmation } from '../store/overlayStores';

/** Returns a function that opens the confirmation dialog. Dismissing the dialog resolves to false. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogStore } = useOverlayStores();
  return useCallback(
    confirmation =>
      new Promise(resolve => {
        dialogStore.getState().confirmation?.onAnswer(false);
        dialogStore.setState({ confirmation: { ...confirmation, onAnswer: resolve } });
      }),
    [dialogStore],
  );
}
