import type { TFunction } from 'i18next';
import type { Idea } from '../../../domain/entities/idea';
import { joinDetails } from '../markers/markerText';

/** "Easy · 20 min". */
export function formatLevelAndDuration(t: TFunction, { level, durationMinutes }: Idea): string {
  return joinDetails(t(`ideas.levels.${level}`), t('ideas.duration', { minutes: durationMinutes }));
}
