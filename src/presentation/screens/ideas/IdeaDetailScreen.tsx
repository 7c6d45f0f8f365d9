// SCAFFOLD
import type { ReactElement } from 'react';

export function IdeaDetailScreen(): ReactElement | null {
  return null;
}
