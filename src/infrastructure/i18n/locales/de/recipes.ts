import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Zum Verschieben oder Entfernen antippen',
    moveEarlier: '{{code}} nach vorn schieben',
    moveLater: '{{code}} nach hinten schieben',
    remove: '{{code}} entfernen',
  },
  title: 'Rezepte',
  newRecipe: 'Neues Rezept',
  search: 'Titel, Schritt oder Marker',
  noResults: 'Versuche ein Wort aus dem Titel oder den Schritten oder einen Marker-Code.',
  markers: 'Marker',
  steps: 'Schritte',
  noSteps: 'Noch keine Schritte. Bearbeite das Rezept und notiere, wie du verblendest.',
  photo: 'Foto',
  sourceBrand: 'Ursprüngliche Marke',
  writtenFor: 'Geschrieben für {{brand}}',
  delete: 'Rezept löschen',
  deleted: 'Rezept gelöscht',
  saved: 'Unter „Rezepte“ gespeichert',
  empty: {
    title: 'Merk dir gelungene Verläufe',
    message: 'Halte Marker, Schritte und ein Foto fest, damit es dir wieder genauso gelingt.',
    create: 'Rezept schreiben',
    translate: 'Tutorial übersetzen',
  },
  noSelection: {
    title: 'Wähle ein Rezept',
    message: 'Marker, Schritte und Foto erscheinen hier.',
  },
  editor: {
    editTitle: 'Rezept bearbeiten',
    titleLabel: 'Titel',
    titleHint: 'Zum Beispiel „Warmer Hautton“',
    titleRequired: 'Gib dem Rezept einen Titel',
    stepsHint: 'Was zuerst kommt und wohin',
    addPhoto: 'Foto hinzufügen',
    changePhoto: 'Foto ändern',
    noBrand: 'Keine',
  },
};
