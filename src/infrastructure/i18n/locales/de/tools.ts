import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  groups: {
    draw: 'Zeichnen',
    shop: 'Einkaufen',
    collection: 'Sammlung',
  },
  items: {
    ColorMap: {
      title: 'Farbübersicht',
      hint: 'Finde die Lücken in deiner Sammlung',
    },
    Translator: {
      title: 'Rezept-Übersetzer',
      hint: 'Folge jedem Tutorial mit deinen Markern',
    },
    Blends: {
      title: 'Verläufe',
      hint: 'Deine Trios aus Hell, Mittel und Dunkel',
    },
    Recipes: {
      title: 'Rezepte',
      hint: 'Deine Verläufe, Schritt für Schritt',
    },
    BuyCheck: {
      title: 'Kaufcheck',
      hint: 'Habe ich diese Farbe schon?',
    },
    ShoppingList: {
      title: 'Einkaufsliste',
      hint: 'Wünsche, Nachfüllungen und Kauftipps',
    },
    SwatchChart: {
      title: 'Farbkarte',
      hint: 'Farbig oder leer drucken',
    },
    ChartReader: {
      title: 'Farbkarte einlesen',
      hint: 'Miss deine echte Tinte per Foto',
    },
    CustomMarkerEditor: {
      title: 'Eigenen Marker anlegen',
      hint: 'Für eine Marke, die im Katalog fehlt',
    },
    ImportExport: {
      title: 'Import und Export',
      hint: 'CSV oder Text',
    },
  },
};
