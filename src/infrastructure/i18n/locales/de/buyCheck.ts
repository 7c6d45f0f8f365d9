import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {
  title: 'Kaufcheck',
  placeholder: 'Code oder Name des Markers',
  intro: {
    title: 'Habe ich diese Farbe schon?',
    message:
      'Gib den Code von der Kappe ein oder fotografiere eine Farbprobe, um sie mit all deinen Markern zu vergleichen.',
  },
  scan: 'Farbprobe scannen',
  typeCode: 'Code eingeben',
  tapHint: {
    title: 'Tippe im Foto auf die Farbprobe',
    message:
      'Ladenlicht verfälscht Farben. Wenn weißes Papier im Foto ist, korrigiere zuerst das Licht.',
  },
  whichBrand: 'Welche Marke ist es?',
  whichMarker: 'Welcher Marker ist es?',
  unknownCode:
    'Kein Marker im Katalog hat diesen Code oder Namen. Prüfe die Kappe oder scanne eine Farbprobe.',
  inShop: 'Im Laden',
  inPhoto: 'Im Foto',
  yours: 'Deiner',
  verdicts: {
    new: 'So einen hast du noch nicht',
    duplicate: 'Du hast schon einen ähnlichen',
    owned: 'Genau diesen Marker hast du schon',
  },
  messages: {
    duplicate: 'Dein {{marker}} hat fast dieselbe Farbe ({{deltaE}}).',
    new: 'Am nächsten kommt dein {{marker}} ({{deltaE}}).',
    blender: 'Dein {{marker}} ist auch ein Blender.',
    nothingToCompare: 'Du hast nichts Ähnliches.',
  },
  ink: {
    full: 'Deiner ist voll.',
    low: 'Deiner ist fast leer.',
    dry: 'Deiner ist eingetrocknet.',
  },
  nearby: 'Auch ähnlich',
  noMarkers:
    'Füge deine Marker hinzu, dann warnt dich Nibwise, bevor du eine Farbe doppelt kaufst.',
  addToWishlist: 'Merken',
  onWishlist: 'Gemerkt',
  bought: 'Gekauft',
  refilled: 'Nachgefüllt',
  checkAnother: 'Nächsten prüfen',
};
