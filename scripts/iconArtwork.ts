/** Thaw's mark: an opening line and a smiling reply, with the sun rising behind them. */

export interface MarkColors {
  sun: string;
  bubble: string;
  reply: string;
}

export interface Artwork {
  colors: MarkColors;
  /** At 1, the mark fits inside the circle inscribed in the canvas. */
  scale: number;
  background?: { color: string; cornerRadius: number };
}

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

const BUBBLE_PATH =
  'M270 284H546A120 120 0 0 1 666 404V470A120 120 0 0 1 546 590H330L232 674' +
  'Q208 692 211 662L220 579A120 120 0 0 1 150 470V404A120 120 0 0 1 270 284Z';
const REPLY_PATH =
  'M556 536H770A104 104 0 0 1 874 640V676A104 104 0 0 1 806 774L812 836' +
  'Q814 864 792 848L710 780H556A104 104 0 0 1 452 676V640A104 104 0 0 1 556 536Z';
const DOTS_PATH = 'M306 432h0M408 432h0M510 432h0';
const SMILE_PATH = 'M580 634Q663 726 746 634';

/** Details and gaps are cut out with masks, so that the mark also works in a single colour. */
export function drawArtwork({ colors, scale, background }: Artwork): string {
  const canvas = `width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" stroke-linecap="round">
    <mask id="sun">
      <rect ${canvas} fill="white"/>
      <path d="${BUBBLE_PATH}" stroke="black" stroke-width="44"/>
    </mask>
    <mask id="bubble">
      <rect ${canvas} fill="white"/>
      <path d="${DOTS_PATH}" stroke="black" stroke-width="62"/>
      <path d="${REPLY_PATH}" stroke="black" stroke-width="44"/>
    </mask>
    <mask id="reply">
      <rect ${canvas} fill="white"/>
      <path d="${SMILE_PATH}" fill="none" stroke="black" stroke-width="38"/>
    </mask>
    ${background ? `<rect ${canvas} rx="${background.cornerRadius}" fill="${background.color}"/>` : ''}
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">
      <circle cx="690" cy="322" r="152" fill="${colors.sun}" mask="url(#sun)"/>
      <path d="${BUBBLE_PATH}" fill="${colors.bubble}" mask="url(#bubble)"/>
      <path d="${REPLY_PATH}" fill="${colors.reply}" mask="url(#reply)"/>
    </g>
  </svg>`;
}
