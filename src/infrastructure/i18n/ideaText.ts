import type { TFunction } from 'i18next';
import type { Idea } from '../../domain/entities/idea';
import type { ideaContent } from './locales/en/ideaContent';

interface IdeaText {
  title: string;
  summary: string;
  steps: readonly string[];
}

export function getIdeaText(t: TFunction, { id }: Idea): IdeaText {
  return t(`ideaContent.${id as keyof typeof ideaContent}`, { returnObjects: true });
}

/** "Idea of the day · 20 min". */
export function formatDailyIdeaLabel(t: TFunction, { durationMinutes }: Idea): string {
  return `${t('ideas.dailyIdea')} · ${t('ideas.duration', { minutes: durationMinutes })}`;
}
