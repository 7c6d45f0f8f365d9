import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  groups: {
    draw: 'Disegna',
    shop: 'Acquista',
    collection: 'Collezione',
  },
  items: {
    ColorMap: {
      title: 'Mappa dei colori',
      hint: 'Scopri cosa manca alla tua collezione',
    },
    Translator: {
      title: 'Traduttore di ricette',
      hint: 'Segui ogni tutorial con i tuoi pennarelli',
    },
    Blends: {
      title: 'Sfumature',
      hint: 'I tuoi tris di chiaro, medio e scuro',
    },
    Recipes: {
      title: 'Ricette',
      hint: 'Le tue sfumature salvate, passo dopo passo',
    },
    BuyCheck: {
      title: 'Prima di comprare',
      hint: 'Ho già questo colore?',
    },
    ShoppingList: {
      title: 'Lista acquisti',
      hint: 'Desideri, ricariche e prossimi acquisti',
    },
    SwatchChart: {
      title: 'Cartella colori',
      hint: 'Stampala a colori o vuota',
    },
    ChartReader: {
      title: 'Leggi cartella colori',
      hint: 'Misura il tuo vero inchiostro da una foto',
    },
    CustomMarkerEditor: {
      title: 'Aggiungi un pennarello personale',
      hint: 'Per una marca che non è in catalogo',
    },
    ImportExport: {
      title: 'Importa ed esporta',
      hint: 'CSV o testo',
    },
  },
};
