import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface HexBannerProps {
  hex: string;
}

/** Shows the searched colour above its nearest markers. */
export function HexBanner({ hex }: HexBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Swatch color={{ hex }} padding="m" marginBottom="m" borderRadius="swatch">
      <SwatchText backgroundHex={hex} variant="bodyStrong">
        {t('colors.closestTo', { hex })}
      </SwatchText>
    </Swatch>
  );
}
