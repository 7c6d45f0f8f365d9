export const ideaContent = {
  evenFill: {
    title: 'Even fill',
    summary: 'Streaks appear where wet ink meets dry ink. Keep the edge wet and they vanish.',
    steps: [
      'Draw a 4 cm square and put a spare sheet under the page.',
      'Start in one corner and colour in small, overlapping circles.',
      'Keep working along the wet edge. Don’t outline the shape first.',
      'Let it dry, then add a second coat if it looks patchy.',
    ],
  },
  layering: {
    title: 'One marker, three tones',
    summary: 'Alcohol ink is transparent, so each dry coat makes the same colour deeper.',
    steps: [
      'Draw a cube and fill all three faces with one quick coat.',
      'Wait a minute, then go over the two side faces again.',
      'When they are dry, give the face away from the light two more coats.',
    ],
  },
  wetBlend: {
    title: 'Wet blend',
    summary: 'Melt neighbouring shades into one smooth gradient while the paper is damp.',
    steps: [
      'Soak a short strip with your lightest marker.',
      'Straight away, cover two thirds of it with the middle shade and the last third with the darkest.',
      'Rub over the dark edge with the middle shade.',
      'Soften the remaining edge with the lightest marker.',
    ],
  },
  flicking: {
    title: 'Flicking',
    summary: 'A quick stroke that starts full and ends in a point, for grass, fur and lashes.',
    steps: [
      'Set the brush nib down, then sweep it away while lifting it off the page.',
      'Flick a row of pale blades upwards, changing their length and lean.',
      'Let them dry and add shorter flicks in the middle shade.',
      'Finish with a few dark flicks at the roots.',
    ],
  },
  feathering: {
    title: 'Feather two colours',
    summary: 'Join two unrelated colours by weaving their thin ends together.',
    steps: [
      'Flick the lighter colour from one end of a strip to just past the middle.',
      'Turn the page and flick the darker colour from the other end.',
      'Repeat with light pressure until the tips merge, ending with the lighter colour.',
    ],
  },
  sphere: {
    title: 'Shade a sphere',
    summary: 'Highlight, core shadow and reflected light turn a circle into a ball.',
    steps: [
      'Fill a circle with the lightest shade, leaving a white spot at the upper left.',
      'Curve the next two shades around the lower right.',
      'Add a crescent of the darkest, just inside the edge, to keep a rim of reflected light.',
      'Blend back from dark to light while the ink is wet.',
    ],
  },
  tipToTip: {
    title: 'Tip to tip',
    summary: 'Borrow dark ink on a pale nib to make the shades that you don’t own.',
    steps: [
      'Touch the pale brush nib to the dark nib for three seconds.',
      'Start where the shape is darkest and stroke towards the light. The dark ink runs out as you go.',
      'Reload for each new stroke or petal.',
      'Scribble on scrap paper until the pale nib runs clean.',
    ],
  },
  blenderLifting: {
    title: 'Lift with the blender',
    summary: 'A colourless blender pushes ink aside, leaving pale spots with darker rims.',
    steps: [
      'Fill an area with the lighter colour, deepen its base with the darker one and let it dry.',
      'Hold the blender’s tip on the paper for two to five seconds for each bubble.',
      'Let the spots dry and repeat on those that you want paler.',
      'Clean the blender’s nib on scrap paper.',
    ],
  },
  fadeToWhite: {
    title: 'Fade to white',
    summary: 'Let a pale colour disappear into the paper, for skies, steam and white objects.',
    steps: [
      'Dampen the end that will stay white with the colourless blender.',
      'Flick the paler colour from the other end into the damp area.',
      'Deepen the start with the second colour and smooth it with the first.',
      'Stroke the blender from the white towards the colour.',
    ],
  },
  greyUnderpainting: {
    title: 'Grey underpainting',
    summary: 'Settle the shadows in grey first, then add the colour in a single coat.',
    steps: [
      'Draw a pear and shade its form with the light grey.',
      'Put the darker grey in the core shadow and under the fruit.',
      'Let the greys dry completely.',
      'Cover the pear with one quick coat of colour, without scrubbing.',
    ],
  },
  glazing: {
    title: 'Mix by glazing',
    summary: 'Lay one pale colour over another and get a third.',
    steps: [
      'Draw three overlapping circles and fill one with the lightest colour.',
      'Let it dry fully, then fill the second in a single pass.',
      'Dry again and fill the third.',
      'Write the codes beside each mix so that you can repeat it.',
    ],
  },
  stippling: {
    title: 'Stippling',
    summary: 'Build soft, grainy shading from dots alone.',
    steps: [
      'Hold the lightest marker upright and dot the whole shape, thinning out near the light.',
      'Dot the shaded half with the middle shade.',
      'Crowd the darkest dots along the shadow edge. Touch briefly, because ink spreads while the nib rests.',
    ],
  },
  skin: {
    title: 'Soft skin',
    summary: 'A base, a blush and two shadows give a face warmth and form.',
    steps: [
      'Fill the face evenly with the base tone, leaving the eyes white.',
      'While it is damp, shade under the hair, nose and chin with the second tone.',
      'Tap the pink on the cheeks and soften every edge with the base.',
      'When dry, add the darkest tone in small touches. For deeper skin, start with that tone as the base.',
    ],
  },
  hair: {
    title: 'Glossy hair',
    summary: 'Flick from both ends and let the gap become the shine.',
    steps: [
      'Pencil a curved band for the shine and coat the hair with the lightest shade.',
      'Flick the middle shade from the roots and from the ends towards the band.',
      'Add shorter, darker flicks at the parting and behind the neck.',
      'Draw a few single strands across the shine and leave them unblended.',
    ],
  },
  glass: {
    title: 'Clear glass',
    summary: 'Glass is mostly bare paper with a few crisp shapes.',
    steps: [
      'Pencil the highlights on a tumbler and keep them white.',
      'Sweep the palest colour down the sides and through the water.',
      'When dry, add hard-edged shapes of the middle shade at the rim, waterline and base.',
      'Put thin, dark accents where the glass is thickest.',
    ],
  },
  metal: {
    title: 'Polished metal',
    summary: 'Shine comes from putting your darkest dark right beside white.',
    steps: [
      'Draw a tin and pull pale grey stripes down it with the chisel nib, leaving one stripe white.',
      'Add narrower stripes of the middle grey and let them dry.',
      'Run the darkest grey next to the white stripe and along the far edge.',
      'Pick out the rim with a white gel pen.',
    ],
  },
  woodGrain: {
    title: 'Wood grain',
    summary: 'For once, streaks are exactly what you want.',
    steps: [
      'Pull the lightest brown along each plank with the chisel nib, letting the strokes overlap.',
      'When dry, draw a knot and long, wavy lines around it in the middle brown.',
      'Use the tip of the darkest for the gaps between planks and the heart of the knot.',
    ],
  },
  foliage: {
    title: 'Dabbed foliage',
    summary: 'Press the side of a brush nib on the page and you have a leaf.',
    steps: [
      'Dab loose clusters of the lightest green, leaving gaps for the sky.',
      'Dab the middle green over the lower half of each cluster.',
      'When dry, tuck a little dark green underneath.',
      'Draw the trunk and let branches show only in the gaps.',
    ],
  },
  fabricFolds: {
    title: 'Fabric folds',
    summary: 'Give each fold one soft edge and one hard edge.',
    steps: [
      'Draw a hanging cloth with folds that fan out from the top, and fill it with the lightest shade.',
      'Pull a long wedge of the middle shade down each fold.',
      'Soften just one side of each wedge with the lightest marker.',
      'When dry, add a thin, dark line in the deepest part.',
    ],
  },
  gemstone: {
    title: 'Faceted gem',
    summary: 'Flat shapes and sudden jumps from light to dark make a stone sparkle.',
    steps: [
      'Rule the outline of a gem and divide it into triangles.',
      'Leave one facet white and fill the rest with the lightest shade.',
      'Add the darker shades on dry ink, so that no two neighbours match.',
      'Trace a few edges with a white gel pen.',
    ],
  },
  sunset: {
    title: 'Four-marker sunset',
    summary: 'Work from the horizon up and overlap each band while it is still wet.',
    steps: [
      'Rule a frame the size of a playing card and lay yellow along the horizon.',
      'Add orange, rose and violet bands, blending each join with the lighter colour.',
      'When dry, layer the violet into a silhouette of hills or rooftops.',
    ],
  },
  randomTrio: {
    title: 'Lucky dip',
    summary: 'Three of your markers, drawn at random each day. No swapping.',
    steps: [
      'Swatch the three markers and every overlap of two.',
      'Sort them into light, middle and dark.',
      'Draw the nearest object on your desk, colouring by lightness and ignoring its real colours.',
    ],
  },
  monochrome: {
    title: 'One-colour still life',
    summary: 'With only one hue, light and shadow have to do all the work.',
    steps: [
      'Light a mug and a spoon from one side and sketch them.',
      'Cover everything but the highlights with the lightest shade.',
      'Build the shadows with the two middle shades.',
      'Save the darkest for where the objects touch the table.',
    ],
  },
  threeValues: {
    title: 'Light, middle, dark',
    summary: 'Plan a picture with your palest marker, your darkest and one halfway between.',
    steps: [
      'Draw three frames the size of a matchbox.',
      'Block in the same view in each, with flat shapes and no outlines.',
      'Let a different marker dominate each frame, then squint and choose the strongest.',
    ],
  },
  rainyStreet: {
    title: 'One red umbrella',
    summary: 'A single bright colour sings in a grey street.',
    steps: [
      'Block in distant buildings with pale grey and nearer ones with middle grey.',
      'Add a walking figure in the darkest grey and colour only the umbrella red.',
      'Pull each colour straight down into the pavement for wet reflections.',
    ],
  },
  citrus: {
    title: 'Citrus slices',
    summary: 'Make fruit look juicy by leaving slivers of paper white.',
    steps: [
      'Draw three overlapping slices and divide each into segments.',
      'Coat the segments with pale yellow, keeping the pith white.',
      'Flick yellow, orange or green from the outside of each segment inwards.',
      'Ring each slice with two coats of its colour.',
    ],
  },
  goldfish: {
    title: 'Goldfish in blue',
    summary: 'Orange and blue are opposites, so each makes the other brighter.',
    steps: [
      'Colour the fish pale orange and flick the deeper orange along its back and fins.',
      'Let it dry, then fill the water with pale blue, stopping just short of the fish.',
      'Add ripples and a shadow in the deeper blue. Avoid overlaps, which turn muddy.',
    ],
  },
  galaxy: {
    title: 'Pocket galaxy',
    summary: 'Blotches and blooms are welcome in this little night sky.',
    steps: [
      'Dab patches of pink and turquoise inside a circle.',
      'Surround them with violet, then fill out to the edge with the darkest blue.',
      'Dab the pale colours back over the joins to make clouds.',
      'When dry, dot in stars with a white gel pen.',
    ],
  },
  mistyMountains: {
    title: 'Misty mountains',
    summary: 'Create distance with four ridges, each darker than the one behind.',
    steps: [
      'Draw four overlapping ridge lines.',
      'Fill the farthest with the palest marker, fading its base with the blender.',
      'Let each ridge dry, then colour the next one darker, fading it with the previous marker.',
      'Add tiny pines along the nearest ridge.',
    ],
  },
  succulent: {
    title: 'Blushing succulent',
    summary: 'Practise a tiny green-to-pink blend on every leaf.',
    steps: [
      'Draw a rosette from the centre outwards.',
      'Working one leaf at a time, lay pale green and deepen its base with the middle green.',
      'Flick pink inwards from the tip while it is damp.',
      'Fill the gaps between leaves with the darkest green.',
    ],
  },
  coffee: {
    title: 'Coffee break',
    summary: 'Draw your cup from above before it goes cold.',
    steps: [
      'Draw circles for the saucer, cup and coffee, with a heart in the foam.',
      'Fill the coffee with cream, leaving the heart white.',
      'Blend caramel and dark brown in from the rim.',
      'Shade the white china on one side with grey.',
    ],
  },
  autumnLeaves: {
    title: 'Autumn leaves',
    summary: 'Three leaves, four markers and no two blends alike.',
    steps: [
      'Trace three real leaves and fill the first with yellow.',
      'Dab orange and red into the wet ink and melt the edges with yellow.',
      'Change the proportions for the other two leaves.',
      'When dry, draw veins and spots in brown.',
    ],
  },
  macarons: {
    title: 'Pastel macarons',
    summary: 'Show form without a single dark marker.',
    steps: [
      'Draw a leaning stack of four macarons and give each its own colour.',
      'When dry, shade the underside of each shell with a second coat.',
      'Stipple the ruffled edges and glaze lilac where one rests on another.',
    ],
  },
  neonSign: {
    title: 'Neon sign',
    summary: 'Make white paper glow by darkening everything around it.',
    steps: [
      'Pencil a short word in rounded tubes.',
      'Colour a wide, pale pink halo around the tubes, leaving them white.',
      'Blend outwards through bright pink and violet to your darkest colour.',
      'Tidy the tubes with a white gel pen.',
    ],
  },
  tilePattern: {
    title: 'Tile of the day',
    summary: 'Turn four random markers into a pattern that looks planned.',
    steps: [
      'Rule a grid of four by four squares and draw a quarter circle in each, turning it as you go.',
      'Choose one main colour, two supporting colours and one accent.',
      'Fill from lightest to darkest, letting each shape dry before its neighbour.',
    ],
  },
  beetle: {
    title: 'Jewel beetle',
    summary: 'Shift the hue as well as the shade and a shell turns iridescent.',
    steps: [
      'Draw a beetle and leave a long, white highlight on each wing case.',
      'Ring the highlights with lime, then emerald, blue and violet.',
      'Blend each join with the lighter colour.',
      'Draw the legs and antennae with a fineliner once the ink is dry.',
    ],
  },
  jellyfish: {
    title: 'Jellyfish without lines',
    summary: 'Skip the outline and let transparent layers make the shape.',
    steps: [
      'Brush a dome in the palest pink, with no pencil underneath.',
      'Trail long ribbons of pink, lilac and aqua below it, varying the pressure.',
      'When dry, cross them with more ribbons and dot the rim with the deepest colour.',
    ],
  },
  snowShadows: {
    title: 'Shadows on snow',
    summary: 'Draw snow by colouring everything except the snow.',
    steps: [
      'Lay a pale peach sky above a white slope.',
      'Pull long, pale blue shadows down the slope from where the trees will stand.',
      'Deepen the start of each shadow with lavender blue.',
      'When dry, add bare trees in the darkest colour.',
    ],
  },
  shopfront: {
    title: 'Little shopfront',
    summary: 'Catch a favourite corner shop with five markers and loose strokes.',
    steps: [
      'Draw the front with an alcohol-proof fineliner and let it dry for five minutes.',
      'Block in the wall, door and striped awning with the chisel nib.',
      'Fill the windows with the darkest colour, leaving diagonal glints.',
      'Glaze grey under the awning and sills.',
    ],
  },
  kingfisher: {
    title: 'Kingfisher',
    summary: 'Bring blending, flicking and layering together in one small bird.',
    steps: [
      'Sketch the bird and keep its throat and neck patch white.',
      'Blend the breast from light orange to rust.',
      'Coat the head and wing with turquoise, then add short, deep blue flicks when dry.',
      'Finish the beak and eye with the darkest marker and a dot of white gel pen.',
    ],
  },
};
