export const buyCheck = {
  title: 'Buy check',
  placeholder: 'Code or name of the marker',
  intro: {
    title: 'Do I already have this colour?',
    message:
      'Type the code on the cap, or photograph a swatch, to compare it with every marker you own.',
  },
  scan: 'Scan a swatch',
  typeCode: 'Type a code',
  tapHint: {
    title: 'Tap the swatch in the photo',
    message:
      'Shop lights change colours. If there is white paper in the photo, fix the lighting first.',
  },
  whichBrand: 'Which brand is it?',
  whichMarker: 'Which marker is it?',
  unknownCode:
    'No marker in the catalogue has this code or name. Check the cap, or scan a swatch of it.',
  inShop: 'In the shop',
  inPhoto: 'In the photo',
  yours: 'Yours',
  verdicts: {
    new: 'This one is new to you',
    duplicate: 'You already own one like it',
    owned: 'You own this very marker',
  },
  messages: {
    duplicate: 'Your {{marker}} is almost the same colour ({{deltaE}}).',
    new: 'Your nearest is {{marker}} ({{deltaE}}).',
    blender: 'Your {{marker}} is a blender too.',
    nothingToCompare: 'You own nothing like it.',
  },
  ink: {
    full: 'Yours is full.',
    low: 'Yours is running out.',
    dry: 'Yours has dried out.',
  },
  nearby: 'Also nearby',
  noMarkers: 'Add the markers you own, and Nibwise warns you before you buy a colour twice.',
  addToWishlist: 'Add to wishlist',
  onWishlist: 'On wishlist',
  bought: 'I bought it',
  refilled: 'I refilled it',
  checkAnother: 'Check another',
};
