import { useMemo } from 'react';
import { useOverlayStores } from '../store/contexts';
import type { SnackbarMessage } from '../store/overlayStores';
import type { AppliedChange } from '../store/recordStore';

export interface SnackbarActions {
  showMessage(text: string): void;
  /** Offers Undo for `change`, and releases its photos when the offer ends. */
  showUndo(text: string, change: AppliedChange): void;
  dismissMessage(): void;
}

export function useSnackbar(): SnackbarActions {
  const { snackbarStore } = useOverlayStores();
  return useMemo(() => {
    function replaceMessage(message: SnackbarMessage | undefined): void {
      snackbarStore.getState().message?.onDismiss?.();
      snackbarStore.setState({ message });
    }

    return {
      showMessage: text => replaceMessage({ text }),
      showUndo: (text, change) =>
        replaceMessage({ text, onUndo: change.undoChange, onDismiss: change.releasePhotos }),
      dismissMessage: () => replaceMessage(undefined),
    };
  }, [snackbarStore]);
}
