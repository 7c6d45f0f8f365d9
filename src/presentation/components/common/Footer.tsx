import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useIsTypingInLandscape } from '../../hooks/useIsTypingInLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOverlayStores } from '../../store/contexts';
import { ButtonRow } from './ButtonRow';

interface FooterProps {
  /** Buttons, each with a `flex`. */
  children: ReactNode;
}

/** The row of main actions at the bottom of a screen or sheet. The snackbar stays above it. */
export function Footer({ children }: FooterProps): ReactElement {
  const { footerStore } = useOverlayStores();
  const isFocused = useIsFocused();
  const isTypingInLandscape = useIsTypingInLandscape();
  const [size, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (!size || !isFocused) {
      return undefined;
    }
    footerStore.setState(({ footerSizes }) => ({ footerSizes: [...footerSizes, size] }));
    return () =>
      footerStore.setState(({ footerSizes }) => ({
        footerSizes: footerSizes.filter(otherSize => otherSize !== size),
      }));
  }, [footerStore, size, isFocused]);

  return (
    <ButtonRow
      visible={!isTypingInLandscape}
      onLayout={handleLayout}
      paddingHorizontal="l"
      paddingVertical="m"
    >
      {children}
    </ButtonRow>
  );
}
