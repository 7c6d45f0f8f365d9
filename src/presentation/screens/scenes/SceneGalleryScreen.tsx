// SCAFFOLD
import type { ReactElement } from 'react';

export function SceneGalleryScreen(): ReactElement | null {
  return null;
}
