import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Tocca un pennarello per spostarlo o rimuoverlo',
    moveEarlier: 'Sposta {{code}} prima',
    moveLater: 'Sposta {{code}} dopo',
    remove: 'Rimuovi {{code}}',
  },
  title: 'Ricette',
  newRecipe: 'Nuova ricetta',
  search: 'Titolo, passaggio o pennarello',
  noResults: 'Prova una parola del titolo o dei passaggi, oppure un codice.',
  markers: 'Pennarelli',
  steps: 'Passaggi',
  noSteps: 'Ancora nessun passaggio. Modifica la ricetta per annotare come sfumi.',
  photo: 'Foto',
  sourceBrand: 'Marca originale',
  writtenFor: 'Scritta per {{brand}}',
  delete: 'Elimina ricetta',
  deleted: 'Ricetta eliminata',
  saved: 'Salvata in Ricette',
  empty: {
    title: 'Conserva le sfumature riuscite',
    message:
      'Annota i pennarelli, i passaggi e una foto per ottenere di nuovo lo stesso risultato.',
    create: 'Scrivi una ricetta',
    translate: 'Traduci un tutorial',
  },
  noSelection: {
    title: 'Scegli una ricetta',
    message: 'Pennarelli, passaggi e foto compaiono qui.',
  },
  editor: {
    editTitle: 'Modifica ricetta',
    titleLabel: 'Titolo',
    titleHint: 'Ad esempio «Incarnato caldo»',
    titleRequired: 'Dai un titolo alla ricetta',
    stepsHint: 'Cosa stendere prima, e dove',
    addPhoto: 'Aggiungi una foto',
    changePhoto: 'Cambia foto',
    noBrand: 'Nessuna',
  },
};
