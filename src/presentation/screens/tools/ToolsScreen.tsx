// SCAFFOLD
import type { ReactElement } from 'react';

export function ToolsScreen(): ReactElement | null {
  return null;
}
