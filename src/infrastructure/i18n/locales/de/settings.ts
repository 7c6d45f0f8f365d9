import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  appearance: 'Darstellung',
  language: 'Sprache',
  systemLanguage: 'Gerätesprache',
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  about: {
    title: 'Info',
    row: 'Über Nibwise',
    rowHint: 'Kostenlos, quelloffen und markenunabhängig',
    version: 'Version {{version}}',
    independence: {
      title: 'Unabhängig',
      body: 'Nibwise ist mit keinem Markerhersteller verbunden und wird von keinem unterstützt. Marken- und Produktnamen gehören ihren Inhabern.',
    },
    accuracy: {
      title: 'Farben sind Näherungswerte',
      body: 'Die meisten Katalogfarben stammen aus Farbkarten der Hersteller, nicht von echter Tinte. Papier, Schichten und Bildschirm verändern die Wirkung, also teste vorher.',
    },
    privacy: {
      title: 'Datenschutz',
      body: 'Deine Sammlung, Fotos und Paletten bleiben auf diesem Gerät. Es gibt keine Konten, keine Werbung und kein Tracking.',
    },
    license: {
      title: 'Lizenz',
      body: 'Nibwise ist kostenlos und quelloffen unter der MIT-Lizenz. Die Schrift Inter steht unter der SIL Open Font License.',
    },
    credits: {
      title: 'Quellen des Katalogs',
      body: 'Codes, Namen, Farben und Sets stammen aus diesen öffentlichen Projekten auf GitHub.',
    },
  },
};
