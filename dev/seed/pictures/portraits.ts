// The origin is the centre of the face.

import { CHARCOAL, HIGHLIGHT, SHADOW, WHITE } from './palettes.ts';
import {
  drawAt,
  drawBox,
  drawLine,
  drawOval,
  drawRepeated,
  drawShape,
  encodeJpeg,
  pickCyclic,
} from './shapes.ts';

const WIDTH = 900;
const HEIGHT = 1100;

const BACKGROUND_COLORS = ['#F4D9A6', '#BFDDD2', '#F2C4B5', '#C5D6EC', '#DCCDE8'];
const SKIN_COLORS = ['#F3CBAA', '#E2AC82', '#F7D7BD', '#A86E47', '#C98F63', '#F0C2A0', '#7F5133'];
const HAIR_COLORS = ['#5A3822', '#231C1A', '#C48B3F', '#2A201C', '#3B2A20', '#9A4526', '#1B1615'];
const SHIRT_COLORS = ['#2F6F62', '#C8553D', '#35598A', '#E3A535'];

const PARTED_FRINGE = 'M-170 10C-200-290 200-290 170 10C130-40 60-80 20-150C-30-80-120-50-170 10z';

/** Each style returns the hair behind the head and the hair in front of it. */
const HAIR_STYLES = {
  long: (color) => [
    drawShape('M-200-30C-220-310 220-310 200-30l30 330q-230 90-460 0z', color),
    drawShape(PARTED_FRINGE, color),
  ],
  bob: (color) => [
    drawShape('M-205-20C-220-310 220-310 205-20l8 170q-213 80-426 0z', color),
    drawShape('M-172-20C-190-280 190-280 172-20l-30-62q-142-22-284 0z', color),
  ],
  bun: (color) => [drawOval(0, -245, [80, 72], color), drawShape(PARTED_FRINGE, color)],
  short: (color) => [
    '',
    drawShape(
      'M-160 0C-215-170-110-250 10-240C130-270 215-160 160 0l-26-96C60-90-40-100-100-130l-36 44z',
      color,
    ),
  ],
  curly: (color) => [
    '',
    drawRepeated(9, (index) => {
      const angle = Math.PI * (1.06 + index * 0.11);
      return drawOval(Math.cos(angle) * 142, Math.sin(angle) * 140 - 45, [56, 56], color);
    }),
  ],
} satisfies Record<string, (color: string) => [string, string]>;

export type HairStyle = keyof typeof HAIR_STYLES;

function drawFace(skinColor: string, hairColor: string, hasGlasses: boolean): string {
  const lenses = 'M-20 6a46 44 0 1 0 0 1M20 6a46 44 0 1 1 0 1M-20 0q20-14 40 0';
  return [
    drawOval(-158, 20, [26, 36], skinColor),
    drawOval(158, 20, [26, 36], skinColor),
    drawOval(0, 0, [158, 195], skinColor),
    ...[-1, 1].flatMap((side) => [
      drawOval(side * 64, 6, [13, 16], CHARCOAL),
      drawOval(side * 64 + 4, 0, [4, 4], WHITE),
      drawLine(`M${side * 38}-42q${side * 28}-16 ${side * 54} 2`, hairColor, 10),
      drawOval(side * 96, 72, [28, 18], '#E2664F30'),
    ]),
    drawLine('M-16 62q16 14 32 0', 'rgba(90, 40, 20, 0.35)', 8),
    drawShape('M-54 102q54 14 108 0c-12 58-96 58-108 0z', '#8E3B32'),
    drawShape('M-46 107q46 11 92 0l-8 17q-38 9-76 0z', WHITE),
    hasGlasses ? drawLine(lenses, CHARCOAL, 7) : '',
  ].join('');
}

/** Returns a JPEG. `variant` selects the colours. */
export function drawPortrait(hairStyle: HairStyle, variant: number): Promise<Blob> {
  const skinColor = pickCyclic(SKIN_COLORS, variant);
  const hairColor = pickCyclic(HAIR_COLORS, variant);
  const [backHair, frontHair] = HAIR_STYLES[hairStyle](hairColor);
  const person = [
    drawOval(0, 0, [390, 390], HIGHLIGHT),
    backHair,
    drawShape(
      'M-350 600C-350 330-220 262 0 262S350 330 350 600z',
      pickCyclic(SHIRT_COLORS, variant),
    ),
    drawShape('M-96 266a96 84 0 0 0 192 0z', WHITE),
    drawShape('M-68 120h136v146a68 58 0 0 1-136 0z', skinColor),
    drawShape('M-68 150h136v50q-68 56-136 0z', SHADOW),
    drawFace(skinColor, hairColor, variant % 3 === 2),
    frontHair,
  ];
  const background = drawBox([0, 0, WIDTH, HEIGHT], pickCyclic(BACKGROUND_COLORS, variant));
  return encodeJpeg(WIDTH, HEIGHT, background + drawAt(WIDTH / 2, HEIGHT / 2 - 30, ...person));
}
