import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ImportPreview,
  PREVIEW_GROUPS,
  type PreviewGroup,
} from '../../../domain/collection/importPreview';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PreviewGroupTabsProps {
  preview: ImportPreview;
  selectedGroup: PreviewGroup;
  onSelect: (group: PreviewGroup) => void;
}

/** The counts of new, owned and rejected rows. Each one shows its rows. */
export function PreviewGroupTabs({
  preview,
  selectedGroup,
  onSelect,
}: PreviewGroupTabsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Box role="tablist" flexDirection="row" gap="s">
      {PREVIEW_GROUPS.map(group => {
        const isSelected = group === selectedGroup;
        const rowCount = preview[group].length;
        const label = t(`importExport.preview.groups.${group}`);
        return (
          <Touchable
            key={group}
            role="tab"
            aria-label={`${label}, ${formatNumber(rowCount)}`}
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            flex={1}
            alignItems="center"
            paddingVertical="m"
            paddingHorizontal="xs"
            borderRadius="card"
            borderWidth={1}
            borderColor={isSelected ? 'accent' : 'divider'}
            backgroundColor={isSelected ? 'accentSurface' : 'surface'}
          >
            <Text
              variant="title"
              color={group === 'rejected' && rowCount > 0 ? 'error' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatNumber(rowCount)}
            </Text>
            <Text
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'textMuted'}
              textAlign="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
