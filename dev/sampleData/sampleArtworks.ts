const PHOTO_SIZE = 900;
const INK_STYLE =
  'stroke="rgb(52,42,58)" stroke-width=".6" stroke-linejoin="round" stroke-linecap="round"';

/** Draws `shapes`, which use a 100 × 100 grid, with ink outlines on paper. */
function createArtwork(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE}" height="${PHOTO_SIZE}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="rgb(252,249,242)"/><g ${INK_STYLE}>${shapes}</g></svg>`;
}

/** Defines a vertical gradient for `fill="url(#<id>)"`. */
function createGradient(id: string, ...hexes: string[]): string {
  const stops = hexes.map(
    (hex, index) => `<stop offset="${index / (hexes.length - 1)}" stop-color="${hex}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function repeatShape(shape: string, transforms: string[]): string {
  return transforms.map(transform => `<g transform="${transform}">${shape}</g>`).join('');
}

function createRosette(shape: string, copyCount: number): string {
  return repeatShape(
    shape,
    Array.from({ length: copyCount }, (_, index) => `rotate(${(index * 360) / copyCount})`),
  );
}

/** Returns a close-up of the centre of `artwork`. */
export function cropArtwork(artwork: string): string {
  return artwork.replace('0 0 100 100', '24 20 52 52');
}

const LEAF =
  '<path d="M0 0C7-10 20-9 28 0 20 9 7 10 0 0z" fill="url(#leaf)"/><path d="M0 0h23M7 0l5-4M13 0l5 4" fill="none"/>';
const LEMON = `<path d="M0-20C17-18 19 10 5 18 3 23-3 23-5 18-19 10-17-18 0-20z" fill="url(#peel)"/>
  <path d="M-6-13q-5 5-4 13" fill="none" stroke="white" stroke-width="1.8"/><path d="M6 6h.1M9 1h.1M4 11h.1"/>`;
const PINE = '<path d="M0-22l5 9h-2l5 8H5l5 8h-20l5-8h-3l5-8h-2z" fill="#1F4E5A"/>';
const MUSHROOM = `<path d="M-5 0c1 12-4 24-2 32q7 4 14 0C9 24 4 12 5 0z" fill="url(#stem)"/>
  <path d="M-24 0C-22-30 22-30 24 0Q0 9-24 0z" fill="url(#top)"/>
  <g fill="white" stroke="none"><circle cx="-12" cy="-7" r="3"/><circle cy="-15" r="2.6"/><circle cx="12" cy="-7" r="3.4"/><circle cx="-1" cy="-3" r="2"/></g>`;
const KOI = `<path d="M-6-8l-11 8 11 1M6-8l11 8L6 1M4 20q-9 6-8 14l9-6 9 3q-1-9-10-11" fill="#FBD3B4"/>
  <path d="M0-24C12-22 9 4 4 22-6 10-13-22 0-24z" fill="url(#scales)"/>
  <path d="M-6-9q6-5 12 0 0 7-5 6t-7-6" fill="white" stroke="none"/><path d="M-3-19h.1M4-19h.1" stroke-width="1.5"/>`;
const LILY_PAD = '<path d="M0 0l12-4A13 13 0 1 0 12 4z" fill="#7CC27A"/>';

export const LEMONS = createArtwork(`
  ${createGradient('peel', '#FFF3A0', '#FFDD3C', '#F5A623')}${createGradient('leaf', '#A5CF6B', '#2F8A57')}
  <circle cx="50" cy="52" r="41" fill="#BFE3EE" stroke="none"/>
  <path d="M8 20Q50 30 92 14M36 24v17M68 22v14" fill="none" stroke="#7A4A32" stroke-width="2"/>
  ${repeatShape(LEAF, ['translate(36 25) rotate(150)', 'translate(44 24) rotate(-35)', 'translate(68 22) rotate(28)', 'translate(40 25) rotate(55)'])}
  ${repeatShape(LEMON, ['translate(69 53) rotate(-8) scale(.95)', 'translate(35 62) rotate(8) scale(1.1)'])}`);

export const MOUNTAINS = createArtwork(`
  ${createGradient('sky', '#5B4A9B', '#E0628A', '#FFD27A')}${createGradient('lake', '#F7A578', '#3F6FB0')}
  <rect x="6" y="6" width="88" height="58" fill="url(#sky)"/><circle cx="58" cy="42" r="12" fill="#FFF1BF"/>
  <path d="M6 64V48l20-22 26 32 26-22 16 16v12z" fill="#7764AE"/><path d="M26 26l8 10-5-1-3 4-3-5-5 1z" fill="white"/>
  <rect x="6" y="64" width="88" height="30" fill="url(#lake)"/>
  <path d="M46 69h24M50 74h16M54 79h8" stroke="#FFF1BF" stroke-width="1.5"/><path d="M64 20q3-3 5 0 2-3 5 0" fill="none"/>
  ${repeatShape(PINE, ['translate(19 90) scale(1.3)', 'translate(33 91) scale(.9)', 'translate(84 91)'])}`);

export const DAHLIA = createArtwork(`
  ${createGradient('petal', '#FCD9E0', '#F07FA8', '#B72A6B')}${createGradient('leaf', '#A5CF6B', '#2F8A57')}
  <path d="M50 60q-4 20 0 36" fill="none" stroke="#2F8A57" stroke-width="2.4"/>
  ${repeatShape(LEAF, ['translate(49 90) rotate(-22)', 'translate(48 88) rotate(200)'])}
  ${repeatShape(createRosette('<path d="M0 0C-11-14-9-28 0-36 9-28 11-14 0 0z" fill="url(#petal)"/>', 12), ['translate(50 42)', 'translate(50 42) rotate(15) scale(.72)', 'translate(50 42) scale(.44)'])}
  <circle cx="50" cy="42" r="5" fill="#FFDD3C"/>`);

export const TOADSTOOLS = createArtwork(`
  ${createGradient('top', '#F58A5B', '#D0283A')}${createGradient('stem', '#D9B48F', '#FFF1DC')}${createGradient('leaf', '#A5CF6B', '#2F8A57')}
  <circle cx="50" cy="48" r="41" fill="#F6E3A8" stroke="none"/><ellipse cx="50" cy="86" rx="38" ry="7" fill="#8DA653"/>
  ${repeatShape(LEAF, ['translate(26 85) rotate(-125)', 'translate(27 85) rotate(-92)'])}
  ${repeatShape(MUSHROOM, ['translate(42 42) rotate(-5) scale(1.3)', 'translate(73 66) rotate(10) scale(.66)'])}`);

export const KOI_POND = createArtwork(`
  ${createGradient('water', '#8ED6D8', '#2487B5')}${createGradient('scales', '#E8442E', '#F5A623')}
  <rect x="6" y="6" width="88" height="88" rx="6" fill="url(#water)"/>
  <g fill="none" stroke="white" opacity=".5"><circle cx="50" cy="50" r="22"/><circle cx="50" cy="50" r="34"/></g>
  ${repeatShape(LILY_PAD, ['translate(79 21) rotate(130)', 'translate(44 82) rotate(-50) scale(.7)', 'translate(18 18) scale(.6)'])}
  ${repeatShape(KOI, ['translate(36 42) rotate(32)', 'translate(68 66) rotate(200) scale(.8)'])}`);

export const BALLOON = createArtwork(`
  ${createGradient('sky', '#7DBBE8', '#BFE3EE', '#FCD9E0')}
  <rect x="6" y="6" width="88" height="88" rx="6" fill="url(#sky)"/>
  ${repeatShape('<path d="M0 0a5 5 0 0 1 4-8 7 7 0 0 1 13-1 5 5 0 0 1 4 9z" fill="white"/>', ['translate(11 72)', 'translate(66 84)', 'translate(76 24) scale(.6)'])}
  <path d="M44 66C8 42 26 12 50 12s42 30 6 54z" fill="#E8442E"/><path d="M46 66C24 42 34 12 50 12s26 30 4 54z" fill="#FFDD3C"/>
  <path d="M48 66C40 42 43 12 50 12s10 30 2 54z" fill="#2BA6A0"/><path d="M44 66l2 10M56 66l-2 10"/><path d="M44 76h12l-1 8H45z" fill="#7A4A32"/>`);
