import type { match as english } from '../en/match';

export const match: typeof english = {
  intro: {
    title: 'Finde jede Farbe in deinen Markern',
    message: 'Öffne ein Referenzfoto und tippe darauf, um deine ähnlichsten Marker zu sehen.',
    privacy: 'Fotos bleiben auf dem Gerät und werden nicht gespeichert',
  },
  tryExample: 'Beispielbild ausprobieren',
  hint: {
    title: 'Tippe auf das Foto, um eine Farbe zu wählen',
    message: 'Ziehe zum Feinjustieren und zoome mit zwei Fingern.',
  },
  closestMarkers: 'Deine ähnlichsten Marker',
  bestInCatalog: 'Bester Treffer im Katalog',
  noMarkers: 'Füge deine Marker hinzu, um die ähnlichsten zu sehen.',
  keep: 'Merken',
  isKept: 'Gemerkt',
  kept: 'Gemerkte Farben',
  keptLimit: 'Du kannst dir bis zu {{limit}} Farben merken. Entferne zuerst eine.',
  removePick: '{{hex}} entfernen',
};
