import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ModalLayer } from './ModalLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted and its screen is focused.
 *
 * Its children render at the app root, one effect later than their owner. They do not see the
 * screen's contexts, and a text input must keep its state inside the sheet (FormField does).
 */
export function Sheet(props: SheetPanelProps): ReactElement | null {
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Portal>
      <ModalLayer onClose={props.onClose} hasBottomInset={false} justifyContent="flex-end">
        <SheetPanel {...props} />
      </ModalLayer>
    </Portal>
  );
}
