import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Impostazioni',
  appearance: 'Aspetto',
  language: 'Lingua',
  systemLanguage: 'Lingua del dispositivo',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Chiaro',
    dark: 'Scuro',
  },
  about: {
    title: 'Informazioni',
    row: 'Informazioni su Nibwise',
    rowHint: 'Gratuita, open source e indipendente dalle marche',
    version: 'Versione {{version}}',
    independence: {
      title: 'Indipendente',
      body: 'Nibwise non è affiliata ad alcuna marca di pennarelli né ne ha l’approvazione. I nomi di marche e prodotti appartengono ai rispettivi titolari.',
    },
    accuracy: {
      title: 'I colori sono approssimativi',
      body: 'La maggior parte dei colori viene dalle cartelle dei produttori, non dall’inchiostro reale. Carta, strati e schermo cambiano la resa, quindi fai prima una prova.',
    },
    privacy: {
      title: 'Privacy',
      body: 'Collezione, foto e palette restano su questo dispositivo. Niente account, pubblicità o tracciamento.',
    },
    license: {
      title: 'Licenza',
      body: 'Nibwise è gratuita e open source con licenza MIT. Il carattere Inter è usato con la SIL Open Font License.',
    },
    credits: {
      title: 'Fonti del catalogo',
      body: 'Codici, nomi, colori e set provengono da questi progetti pubblici su GitHub.',
    },
  },
};
