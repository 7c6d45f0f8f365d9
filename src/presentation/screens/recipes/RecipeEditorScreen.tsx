// SCAFFOLD
import type { ReactElement } from 'react';

export function RecipeEditorScreen(): ReactElement | null {
  return null;
}
