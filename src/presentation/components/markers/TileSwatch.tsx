import type { ReactElement, ReactNode } from 'react';
import type { Marker } from '../../../domain/entities/marker';
import { Swatch } from './Swatch';
import { SwatchText } from './SwatchText';

interface TileSwatchProps {
  marker: Marker;
  /** Badges that are positioned over the swatch. */
  children?: ReactNode;
}

/** The coloured part of a grid tile, with the marker's code. */
export function TileSwatch({ marker, children }: TileSwatchProps): ReactElement {
  return (
    <Swatch
      color={marker}
      height={60}
      marginBottom="xs"
      justifyContent="flex-end"
      borderRadius="swatch"
    >
      <SwatchText backgroundHex={marker.hex} variant="code" marginLeft="s" marginBottom="s">
        {marker.code}
      </SwatchText>
      {children}
    </Swatch>
  );
}
