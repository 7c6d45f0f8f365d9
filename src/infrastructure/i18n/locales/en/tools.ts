export const tools = {
  groups: {
    draw: 'Draw',
    shop: 'Shop',
    collection: 'Collection',
  },
  items: {
    ColorMap: {
      title: 'Colour map',
      hint: 'See where your collection has gaps',
    },
    Translator: {
      title: 'Recipe translator',
      hint: 'Follow any tutorial with your markers',
    },
    Blends: {
      title: 'Blends',
      hint: 'Light, mid and dark trios you own',
    },
    Recipes: {
      title: 'Recipes',
      hint: 'Your saved blends, step by step',
    },
    BuyCheck: {
      title: 'Buy check',
      hint: 'Do I already have this colour?',
    },
    ShoppingList: {
      title: 'Shopping list',
      hint: 'Wishlist, refills and what to buy next',
    },
    SwatchChart: {
      title: 'Swatch chart',
      hint: 'Print it filled in or blank',
    },
    ChartReader: {
      title: 'Read a chart',
      hint: 'Measure your real ink from a photo',
    },
    CustomMarkerEditor: {
      title: 'Add a custom marker',
      hint: 'For a brand that is not in the catalogue',
    },
    ImportExport: {
      title: 'Import and export',
      hint: 'CSV or text',
    },
  },
};
