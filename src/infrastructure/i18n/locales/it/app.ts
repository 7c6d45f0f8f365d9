import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    colors: 'Colori',
    match: 'Abbina',
    palettes: 'Palette',
    tools: 'Strumenti',
    ideas: 'Idee',
  },
  writeFailed: {
    title: 'Le ultime modifiche non sono ancora salvate',
    message: 'Libera spazio e riprova prima di chiudere l’app.',
  },
  readFailed: {
    title: 'Impossibile aprire i tuoi dati',
    message: 'Nulla è stato modificato o eliminato. Riprova o riavvia il dispositivo.',
  },
  newerVersion: {
    title: 'Aggiorna Nibwise',
    message:
      'I tuoi dati provengono da una versione più recente dell’app. Sono intatti e si apriranno dopo l’aggiornamento.',
  },
  crashed: {
    title: 'Qualcosa è andato storto',
    message: 'Impossibile mostrare questa schermata. Tutto ciò che hai salvato è al sicuro.',
  },
};
