import type { blends as english } from '../en/blends';

export const blends: typeof english = {
  intro:
    'Hell, Mittel und Dunkel aus deinen Markern. Tippe auf einen Verlauf, um ihn auf der Staffelei zu öffnen.',
  bestTrio: 'Bestes Trio mit {{code}}',
  trioTitle: 'Verlauf {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Nach Herstellernummern',
  saveRecipe: 'Rezept anlegen',
  completes: 'Würde diesen Verlauf vervollständigen',
  recipeSteps:
    '1. Fülle die ganze Form mit {{light}}.\n2. Setze {{dark}} in die Schatten, solange die Tinte nass ist.\n3. Verblende die Kante mit {{mid}}.\n4. Gehe mit {{light}} noch einmal über alles.',
  empty: {
    title: 'Hier gibt es noch keine Verläufe',
    message: 'Ein Verlauf braucht hellere und dunklere Marker in ähnlichem Farbton.',
  },
  loading: 'Verläufe werden gesucht …',
};
