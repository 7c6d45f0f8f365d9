import type { ReactElement } from 'react';
import type { SearchResult } from '../../../domain/catalog/searchMarkers';
import { RowGroup } from '../common/RowGroup';
import { MarkerRow, type MarkerRowProps } from './MarkerRow';

interface MatchListProps extends Pick<
  MarkerRowProps,
  'onPress' | 'referenceHex' | 'hasOwnedLabel'
> {
  matches: readonly SearchResult[];
}

/** A card of a few ranked markers. */
export function MatchList({ matches, ...rowProps }: MatchListProps): ReactElement {
  return (
    <RowGroup>
      {matches.map(({ marker, deltaE }, rank) => (
        <MarkerRow key={rank} marker={marker} deltaE={deltaE} {...rowProps} />
      ))}
    </RowGroup>
  );
}
