import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type IdeaColor, isPoorMatch } from '../../../domain/ideas/paletteRules';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { MarkerRow } from '../markers/MarkerRow';

interface IdeaMarkersProps {
  colors: readonly IdeaColor[];
  requiredCount: number;
}

/** The markers to pick up. A poor match shows its quality and the colour that it replaces. */
export function IdeaMarkers({ colors, requiredCount }: IdeaMarkersProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const missingCount = requiredCount - colors.length;
  return (
    <Section title={t('ideas.yourMarkers')}>
      <RowGroup>
        {colors.map(color => {
          const unmatchedTarget = isPoorMatch(color) ? color.target : undefined;
          return (
            <MarkerRow
              key={color.marker.id}
              marker={color.marker}
              referenceHex={unmatchedTarget?.hex}
              deltaE={unmatchedTarget?.deltaE}
              onPress={openMarker}
            />
          );
        })}
      </RowGroup>
      {missingCount > 0 && <Notice message={t('ideas.missingMarkers', { count: missingCount })} />}
    </Section>
  );
}
