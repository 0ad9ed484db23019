/** SVG fragments on a 1024 by 1024 canvas. */

export const AMBER = '#FFE8C4';
export const BROWN = '#8A5A24';

export interface Palette {
  cap: string;
  capShade: string;
  highlight: string;
  pores: string;
  stipe: string;
  stipeShade: string;
}

export const LITE_PALETTE: Palette = {
  cap: BROWN,
  capShade: '#6F4419',
  highlight: '#B9854A',
  pores: '#F2B63F',
  stipe: '#D0A062',
  stipeShade: '#B88446'
};

/** Lighter, for the brown background of the full edition. */
export const FULL_PALETTE: Palette = {
  cap: '#EFAE52',
  capShade: '#DC9338',
  highlight: AMBER,
  pores: '#5A3612',
  stipe: '#FFF3DC',
  stipeShade: '#F2D7A8'
};

const CAP =
  'M168 452C168 286 322 168 512 168S856 286 856 452C856 492 828 508 790 508H234C196 508 168 492 168 452Z';
const PORES = 'M226 500H798C776 560 660 584 512 584S248 560 226 500Z';
const STIPE =
  'M412 500H612C618 590 690 654 690 752C690 836 612 868 512 868S334 836 334 752C334 654 406 590 412 500Z';
const HIGHLIGHT = 'M262 392C282 322 344 268 420 248';

const drawHighlight = (color: string) =>
  `<path d="${HIGHLIGHT}" fill="none" stroke="${color}" stroke-width="38" stroke-linecap="round"/>`;

export function drawBolete(palette: Palette): string {
  return `<clipPath id="cap"><path d="${CAP}"/></clipPath><clipPath id="stipe"><path d="${STIPE}"/></clipPath>
    <path d="${PORES}" fill="${palette.pores}"/>
    <path d="${STIPE}" fill="${palette.stipeShade}"/>
    <g clip-path="url(#stipe)"><path d="${STIPE}" transform="translate(-52 -22)" fill="${palette.stipe}"/></g>
    <path d="${CAP}" fill="${palette.capShade}"/>
    <g clip-path="url(#cap)"><ellipse cx="450" cy="290" rx="345" ry="180" fill="${palette.cap}"/></g>
    ${drawHighlight(palette.highlight)}`;
}

/** One colour on transparency; gaps separate the cap from the stipe. */
export function drawSilhouette(): string {
  return `<mask id="silhouette"><path d="${PORES}" fill="#fff"/>
    <path d="${STIPE}" fill="#fff" stroke="#000" stroke-width="40" paint-order="stroke"/>
    <path d="${CAP}" fill="#fff" stroke="#000" stroke-width="44" paint-order="stroke"/>${drawHighlight('#000')}</mask>
    <rect width="1024" height="1024" mask="url(#silhouette)"/>`;
}
