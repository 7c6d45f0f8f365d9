import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PALETTE_COLOR_COUNT } from '../../../domain/entities/limits';
import { CUSTOM_SERIES_ID } from '../../../domain/entities/marker';
import { getAvailability } from '../../../domain/palettes/availability';
import type { ResolvedColor, ResolvedColors } from '../../../domain/palettes/resolveSharedColors';
import { useCollection } from '../../hooks/useCollection';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ColorStrip } from '../markers/ColorStrip';
import { MarkerRow } from '../markers/MarkerRow';

interface SharedPalettePreviewProps extends ResolvedColors {
  name: string;
  malformedLineCount: number;
}

/** What an import will save, and how many lines it skips for each reason. */
export function SharedPalettePreview({
  name,
  malformedLineCount,
  resolvedColors,
  skippedCounts,
}: SharedPalettePreviewProps): ReactElement {
  const { t } = useTranslation();
  const collection = useCollection();
  const openMarker = useOpenMarker();
  const counts = { ...skippedCounts, malformed: malformedLineCount };
  const skipMessages = (['malformed', 'duplicate', 'overLimit', 'unmatched'] as const)
    .filter(reason => counts[reason] > 0)
    .map(reason =>
      t(`palettes.import.skipped.${reason}`, {
        count: counts[reason],
        limit: MAX_PALETTE_COLOR_COUNT,
      }),
    );

  function getNote({ marker, fallback }: ResolvedColor): string | undefined {
    if (fallback) {
      const { seriesId, code, hex } = fallback.sharedColor;
      return t('palettes.import.fallback', { code: seriesId === CUSTOM_SERIES_ID ? hex : code });
    }
    return getAvailability(collection, marker) === 'notOwned' ? t('markers.notOwned') : undefined;
  }

  return (
    <Section title={name} detail={t('markers.markerCount', { count: resolvedColors.length })}>
      {skipMessages.length > 0 && <Notice tone="warning" message={skipMessages.join('\n')} />}
      {resolvedColors.length > 0 && (
        <>
          <ColorStrip
            colors={resolvedColors.map(({ marker }) => marker)}
            codePosition="flex-end"
            height={72}
          />
          <RowGroup>
            {resolvedColors.map(resolvedColor => (
              <MarkerRow
                key={resolvedColor.marker.id}
                marker={resolvedColor.marker}
                referenceHex={resolvedColor.fallback?.sharedColor.hex}
                deltaE={resolvedColor.fallback?.deltaE}
                note={getNote(resolvedColor)}
                onPress={openMarker}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Section>
  );
}
