import type { match as english } from '../en/match';

export const match: typeof english = {
  intro: {
    title: 'Trova ogni colore tra i tuoi pennarelli',
    message: 'Apri una foto di riferimento e toccala per vedere i tuoi pennarelli più simili.',
    privacy: 'Le foto restano sul dispositivo e non vengono salvate',
  },
  tryExample: 'Prova con un’immagine di esempio',
  hint: {
    title: 'Tocca la foto per scegliere un colore',
    message: 'Trascina per regolare e pizzica per ingrandire.',
  },
  closestMarkers: 'I tuoi pennarelli più simili',
  bestInCatalog: 'Il migliore del catalogo',
  noMarkers: 'Aggiungi i tuoi pennarelli per vedere i più simili.',
  keep: 'Fissa',
  isKept: 'Fissato',
  kept: 'Colori fissati',
  keptLimit: 'Puoi fissare fino a {{limit}} colori. Prima rimuovine uno.',
  removePick: 'Rimuovi {{hex}}',
};
