// SCAFFOLD
import type { ReactElement } from 'react';

export function BuyCheckScreen(): ReactElement | null {
  return null;
}
