import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {
  title: 'Prima di comprare',
  placeholder: 'Codice o nome del pennarello',
  intro: {
    title: 'Ho già questo colore?',
    message:
      'Digita il codice che trovi sul tappo o fotografa un campione per confrontarlo con tutti i tuoi pennarelli.',
  },
  scan: 'Scansiona un campione',
  typeCode: 'Digita un codice',
  tapHint: {
    title: 'Tocca il campione nella foto',
    message:
      'Le luci dei negozi alterano i colori. Se nella foto c’è carta bianca, correggi prima la luce.',
  },
  whichBrand: 'Di che marca è?',
  whichMarker: 'Quale pennarello è?',
  unknownCode:
    'Nessun pennarello del catalogo ha questo codice o nome. Controlla il tappo o scansiona un campione.',
  inShop: 'In negozio',
  inPhoto: 'Nella foto',
  yours: 'Il tuo',
  verdicts: {
    new: 'Questo ti manca',
    duplicate: 'Ne hai già uno simile',
    owned: 'Hai già proprio questo pennarello',
  },
  messages: {
    duplicate: 'Il tuo {{marker}} ha quasi lo stesso colore ({{deltaE}}).',
    new: 'Il più simile tra i tuoi è {{marker}} ({{deltaE}}).',
    blender: 'Anche il tuo {{marker}} è un blender.',
    nothingToCompare: 'Non hai niente di simile.',
  },
  ink: {
    full: 'Il tuo è pieno.',
    low: 'Il tuo è quasi finito.',
    dry: 'Il tuo è secco.',
  },
  nearby: 'Altri simili',
  noMarkers:
    'Aggiungi i tuoi pennarelli e Nibwise ti avviserà prima che tu compri un colore due volte.',
  addToWishlist: 'Lo voglio',
  onWishlist: 'In lista',
  bought: 'Comprato',
  refilled: 'Ricaricato',
  checkAnother: 'Altro pennarello',
};
