import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenes } from '../../../data/content/scenes';
import type { Scene, SceneCategory } from '../../../domain/entities/scene';
import { createSceneSearchEntry, searchScenes } from '../../../domain/scenes/searchScenes';
import { getRoleLabel, getSceneTitle } from './sceneText';

/** Searches titles, categories and roles. An undefined `category` includes every scene. */
export function useSceneSearch(query: string, category: SceneCategory | undefined): Scene[] {
  const { t } = useTranslation();
  const entries = useMemo(
    () =>
      getScenes().map(scene =>
        createSceneSearchEntry(scene, getSceneTitle(t, scene.id), [
          t(`scenes.categories.${scene.category}`),
          ...scene.targets.map(({ role }) => getRoleLabel(t, role)),
        ]),
      ),
    [t],
  );
  return useMemo(
    () => searchScenes(entries, query).filter(scene => !category || scene.category === category),
    [entries, query, category],
  );
}
