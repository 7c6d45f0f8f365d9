export const shopping = {
  wishlist: {
    toggle: '{{code}} on wishlist',
    added: '{{code}} added to your wishlist',
    removed: '{{code}} removed from your wishlist',
    title: 'Wishlist',
    add: 'Add to wishlist',
    remove: 'Remove {{code}} from the wishlist',
    tick: 'I bought {{code}}',
  },
  title: 'Shopping list',
  views: {
    items: 'My list',
    buyNext: 'Buy next',
    sets: 'Sets',
  },
  tickHint: 'Tick a marker when you have bought or refilled it.',
  empty: {
    title: 'Nothing to buy yet',
    message:
      'Tap the heart on any marker you would like. Markers that are running out or dried out appear here by themselves.',
    action: 'See what to buy next',
  },
  refills: {
    title: 'Refills',
    tick: 'I refilled {{code}}',
    refilled: '{{code}} is full again',
  },
  buyNext: {
    hint: 'What adds the most to your collection, best first.',
    loading: 'Comparing {{brand}} with your markers…',
    nearest: {
      noGoodMatch: 'You have nothing like it.',
      rough: 'Your {{marker}} is only a rough match.',
      close: 'Your {{marker}} is close, but not the same.',
      nearIdentical: 'Only a small step from your {{marker}}.',
    },
    improves_one: 'Gets you closer to {{count, number}} more colour.',
    improves_other: 'Gets you closer to {{count, number}} more colours.',
    noMarkers: {
      title: 'Add markers to get suggestions',
      message: 'Nibwise looks at what you own and finds the colours that would add the most.',
    },
    complete: {
      title: 'You have every {{brand}} colour',
      message: 'Choose another brand above to see what it would add.',
    },
    rank: 'Pick {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'New to you',
      duplicate: 'Near duplicates',
      owned: 'Already owned',
    },
    like: 'Like your {{marker}}',
    bought: 'I bought this set',
    none: 'The catalogue lists no {{brand}} sets. You can still check its markers one by one.',
  },
};
