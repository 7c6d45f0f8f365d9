import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} auf der Wunschliste',
    added: '{{code}} auf die Wunschliste gesetzt',
    removed: '{{code}} von der Wunschliste entfernt',
    title: 'Wunschliste',
    add: 'Auf die Wunschliste setzen',
    remove: '{{code}} von der Wunschliste entfernen',
    tick: '{{code}} als gekauft abhaken',
  },
  title: 'Einkaufsliste',
  views: {
    items: 'Meine Liste',
    buyNext: 'Kauftipps',
    sets: 'Sets',
  },
  tickHint: 'Hake ab, was du gekauft oder nachgefüllt hast.',
  empty: {
    title: 'Noch nichts zu kaufen',
    message:
      'Tippe bei Markern, die du haben möchtest, auf das Herz. Fast leere und eingetrocknete Marker erscheinen hier von selbst.',
    action: 'Kauftipps ansehen',
  },
  refills: {
    title: 'Nachfüllen',
    tick: '{{code}} als nachgefüllt abhaken',
    refilled: '{{code}} ist wieder voll',
  },
  buyNext: {
    hint: 'Was deine Sammlung am meisten ergänzt, das Beste zuerst.',
    loading: '{{brand}} wird mit deinen Markern verglichen …',
    nearest: {
      noGoodMatch: 'Du hast nichts Ähnliches.',
      rough: 'Dein {{marker}} passt nur ungefähr.',
      close: 'Dein {{marker}} ist ähnlich, aber nicht gleich.',
      nearIdentical: 'Nur eine Nuance neben deinem {{marker}}.',
    },
    improves_one: 'Damit triffst du {{count, number}} weitere Farbe besser.',
    improves_other: 'Damit triffst du {{count, number}} weitere Farben besser.',
    noMarkers: {
      title: 'Füge Marker hinzu, um Tipps zu bekommen',
      message:
        'Nibwise sieht sich an, was du hast, und findet die Farben, die dir am meisten bringen.',
    },
    complete: {
      title: 'Du hast jede Farbe von {{brand}}',
      message: 'Wähle oben eine andere Marke, um zu sehen, was sie ergänzt.',
    },
    rank: 'Tipp {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'Neu für dich',
      duplicate: 'Fast doppelt',
      owned: 'Hast du schon',
    },
    like: 'Wie dein {{marker}}',
    bought: 'Set gekauft',
    none: 'Der Katalog enthält keine Sets von {{brand}}. Du kannst die Marker aber einzeln prüfen.',
  },
};
