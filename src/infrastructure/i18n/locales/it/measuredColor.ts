import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {
  title: 'Misura {{code}}',
  offer: {
    title: 'Misura il colore reale',
    withPhoto: 'Due tocchi sulla foto del tuo campione',
    withoutPhoto: 'Fotografa un campione per risultati più fedeli',
  },
  intro: {
    title: 'Fotografa il tuo campione',
    message:
      'Colora una zona su carta bianca e lasciala asciugare. Fotografala alla luce del giorno, con un po’ di carta pulita accanto.',
    wholeChart: 'Misura un’intera cartella',
  },
  newPhoto: 'Nuova foto',
  paper: {
    title: 'Passo 1 di 2: tocca la carta',
    message: 'Scegli la carta pulita subito accanto al campione.',
    redo: 'Tocca di nuovo la carta',
  },
  ink: {
    title: 'Passo 2 di 2: tocca l’inchiostro',
    message: 'Scegli una zona uniforme, lontano dai bordi.',
  },
  empty: {
    title: 'Sembra carta senza inchiostro',
    message: 'Tocca l’inchiostro. Se lo avevi toccato per primo, scegli di nuovo la carta.',
  },
  largeChange: {
    title: 'Grande differenza',
    message: 'Controlla che sia il campione giusto e che il primo tocco fosse sulla carta pulita.',
  },
  entered: 'Inserito',
  difference: 'Differenza: {{deltaE}}',
  saveHint: 'Una volta salvato, il colore misurato vale ovunque.',
  save: 'Salva il colore misurato',
  saved_one: '{{count, number}} colore misurato salvato',
  saved_other: '{{count, number}} colori misurati salvati',
  inUse: 'Il colore misurato è usato ovunque',
  measureAgain: 'Misura di nuovo',
  removed: 'Colore misurato rimosso',
};
