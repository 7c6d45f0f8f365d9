import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

const TILE_COLORS = ['#E8626D', '#F2B84B', '#6DBE8B', '#4F9BD9', '#9B7CC9'];

export function NoResultsState({ message, children }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const illustration = (
    <Svg width={160} height={116} viewBox="0 0 160 116">
      {TILE_COLORS.map((color, tileIndex) => (
        <Rect
          key={color}
          x={10 + (tileIndex % 3) * 46}
          y={Math.floor(tileIndex / 3) * 46}
          width={40}
          height={40}
          rx={9}
          fill={color}
        />
      ))}
      <Circle cx={124} cy={70} r={20} fill="none" stroke={colors.textMuted} strokeWidth={5} />
      <Path d="M139 85l14 15" stroke={colors.textMuted} strokeWidth={7} strokeLinecap="round" />
    </Svg>
  );
  return (
    <EmptyState title={t('common.noResults')} message={message} illustration={illustration}>
      {children}
    </EmptyState>
  );
}
