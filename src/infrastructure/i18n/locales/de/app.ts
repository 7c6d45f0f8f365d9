import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    colors: 'Farben',
    match: 'Abgleich',
    palettes: 'Paletten',
    tools: 'Werkzeuge',
    ideas: 'Ideen',
  },
  writeFailed: {
    title: 'Deine letzten Änderungen sind noch nicht gespeichert',
    message: 'Gib Speicher frei und versuche es erneut, bevor du die App schließt.',
  },
  readFailed: {
    title: 'Deine Daten konnten nicht geöffnet werden',
    message:
      'Es wurde nichts geändert oder gelöscht. Versuche es erneut oder starte dein Gerät neu.',
  },
  newerVersion: {
    title: 'Aktualisiere Nibwise',
    message:
      'Deine Daten stammen aus einer neueren Version der App. Sie sind unverändert und öffnen sich nach dem Update.',
  },
  crashed: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Diese Ansicht konnte nicht angezeigt werden. Alles Gespeicherte ist sicher.',
  },
};
