// SCAFFOLD
import type { ReactElement } from 'react';

export function RecipesScreen(): ReactElement | null {
  return null;
}
