import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiPayload } from '../../../domain/ai/aiPayload';
import { Box } from '../common/Box';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';
import { getSceneTitle } from '../scenes/sceneText';

interface PayloadTableProps {
  payload: AiPayload;
}

function getModeLabel(t: TFunction, paletteMode: AiPayload['paletteMode']): string {
  switch (paletteMode) {
    case 'free':
      return t('ai.payload.freeMode');
    case 'scene':
      return t('palettes.sources.scene');
    default:
      return t(`palettes.schemes.${paletteMode}.name`);
  }
}

/** Shows one row per field of `payload`. A field without a label or a value is a type error. */
export function PayloadTable({ payload }: PayloadTableProps): ReactElement {
  const { t } = useTranslation();
  const { brands, paletteMode, scene, baseMarker, ownedMarkers } = payload;
  const valuesByField: Record<keyof AiPayload, string | null> = {
    brands: brands.join(', '),
    paletteMode: getModeLabel(t, paletteMode),
    scene: scene && getSceneTitle(t, scene),
    baseMarker: baseMarker && joinDetails(baseMarker.code, baseMarker.hex),
    ownedMarkers: t('markers.markerCount', { count: ownedMarkers.length }),
  };
  const rows = (Object.keys(payload) as (keyof AiPayload)[]).map(field => ({
    label: t(`ai.payload.fields.${field}`),
    value: valuesByField[field] || t('ai.payload.none'),
  }));

  return (
    <RowGroup>
      {rows.map(({ label, value }) => (
        <Box
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="m"
          padding="m"
        >
          <Text>{label}</Text>
          <Text variant="label" color="textMuted" flexShrink={1}>
            {value}
          </Text>
        </Box>
      ))}
    </RowGroup>
  );
}
