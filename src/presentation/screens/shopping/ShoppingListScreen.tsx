// SCAFFOLD
import type { ReactElement } from 'react';

export function ShoppingListScreen(): ReactElement | null {
  return null;
}
