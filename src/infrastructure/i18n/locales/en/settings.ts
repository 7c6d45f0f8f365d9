export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  language: 'Language',
  systemLanguage: 'Same as the device',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: {
    title: 'About',
    row: 'About Nibwise',
    rowHint: 'Free, open source and independent of every brand',
    version: 'Version {{version}}',
    independence: {
      title: 'Independent',
      body: 'Nibwise is not affiliated with or endorsed by any marker brand. Brand and product names belong to their owners.',
    },
    accuracy: {
      title: 'Colours are approximate',
      body: 'Most catalogue colours come from makers’ charts, not from real ink. Paper, layering and your screen all change how a marker looks, so test before you commit.',
    },
    privacy: {
      title: 'Private',
      body: 'Your collection, photos and palettes stay on this device. There are no accounts, ads or tracking.',
    },
    license: {
      title: 'Licence',
      body: 'Nibwise is free and open source under the MIT licence. The Inter typeface is used under the SIL Open Font License.',
    },
    credits: {
      title: 'Catalogue credits',
      body: 'Codes, names, colours and sets were compiled from these public projects on GitHub.',
    },
  },
};
