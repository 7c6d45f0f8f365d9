import type { LucideIcon } from 'lucide-react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  onUndo?: () => void;
  /** Called when the message leaves the screen for any reason. */
  onDismiss?: () => void;
}

export interface Confirmation {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

interface FooterState {
  footerSizes: readonly { height: number }[];
}

/** The state of everything that is drawn above the screens. It outlives a session reload. */
export interface OverlayStores {
  snackbarStore: StoreApi<{ message?: SnackbarMessage }>;
  dialogStore: StoreApi<{ confirmation?: PendingConfirmation }>;
  /** Counts open sheets and dialogs, so that screen readers skip what lies behind them. */
  modalStore: StoreApi<{ openCount: number }>;
  /** The sizes of the mounted Footers, which the snackbar must not cover. */
  footerStore: StoreApi<FooterState>;
}

export function createOverlayStores(): OverlayStores {
  return {
    snackbarStore: createStore(() => ({})),
    dialogStore: createStore(() => ({})),
    modalStore: createStore(() => ({ openCount: 0 })),
    footerStore: createStore<FooterState>(() => ({ footerSizes: [] })),
  };
}
