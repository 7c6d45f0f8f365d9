import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} nella lista dei desideri',
    added: '{{code}} aggiunto alla lista dei desideri',
    removed: '{{code}} rimosso dalla lista dei desideri',
    title: 'Lista dei desideri',
    add: 'Aggiungi alla lista dei desideri',
    remove: 'Rimuovi {{code}} dalla lista dei desideri',
    tick: 'Ho comprato {{code}}',
  },
  title: 'Lista acquisti',
  views: {
    items: 'La mia lista',
    buyNext: 'Consigli',
    sets: 'Set',
  },
  tickHint: 'Spunta un pennarello quando l’hai comprato o ricaricato.',
  empty: {
    title: 'Ancora niente da comprare',
    message:
      'Tocca il cuore sui pennarelli che vorresti. Quelli quasi finiti o secchi compaiono qui da soli.',
    action: 'Vedi i consigli',
  },
  refills: {
    title: 'Ricariche',
    tick: 'Ho ricaricato {{code}}',
    refilled: '{{code}} è di nuovo pieno',
  },
  buyNext: {
    hint: 'Ciò che arricchisce di più la tua collezione, in ordine di utilità.',
    loading: 'Confronto di {{brand}} con i tuoi pennarelli…',
    nearest: {
      noGoodMatch: 'Non hai niente di simile.',
      rough: 'Il tuo {{marker}} gli somiglia solo un po’.',
      close: 'Il tuo {{marker}} è simile, ma non uguale.',
      nearIdentical: 'Si distingue appena dal tuo {{marker}}.',
    },
    improves_one: 'Ti avvicina a un altro colore.',
    improves_other: 'Ti avvicina ad altri {{count, number}} colori.',
    noMarkers: {
      title: 'Aggiungi pennarelli per avere consigli',
      message: 'Nibwise guarda cosa possiedi e trova i colori che aggiungerebbero di più.',
    },
    complete: {
      title: 'Hai tutti i colori {{brand}}',
      message: 'Scegli un’altra marca qui sopra per vedere cosa aggiungerebbe.',
    },
    rank: 'Scelta {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'Nuovi',
      duplicate: 'Quasi doppioni',
      owned: 'Già tuoi',
    },
    like: 'Come il tuo {{marker}}',
    bought: 'Ho comprato questo set',
    none: 'Il catalogo non contiene set {{brand}}. Puoi comunque controllare i pennarelli uno per uno.',
  },
};
