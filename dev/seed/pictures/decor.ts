// The origin of a standing object is its bottom centre, and that of a hanging one its top centre.

import { CHARCOAL, HIGHLIGHT, SHADOW, WHITE, type RoomPalette } from './palettes.ts';
import {
  drawAt,
  drawBox,
  drawGroup,
  drawLine,
  drawOval,
  drawRepeated,
  drawShape,
  pickCyclic,
} from './shapes.ts';

const LEAF_COLORS = ['#2F7A55', '#4B9A68', '#25634A'];
const SKY_COLORS = ['#BFE3F2', '#FBDDB5', '#D3E9F5', '#F7CFC0'];
const ROOF_HEIGHTS = [90, 130, 70, 110, 150];

export function drawWindow(height: number, variant: number): string {
  const skyline = drawRepeated(5, (index) => {
    const roofY = height - pickCyclic(ROOF_HEIGHTS, index + variant) * (height / 380);
    const outline = `M${-140 + index * 56} ${height}V${roofY}l28-26 28 26V${height}z`;
    return drawShape(outline, index % 2 ? '#9DB8C4' : '#B3C9CF');
  });
  return [
    drawBox([-154, -14, 308, height + 28], WHITE, 6),
    drawBox([-140, 0, 280, height], pickCyclic(SKY_COLORS, variant)),
    drawOval(64, height * 0.2, [30, 30], '#FFF6DC'),
    drawBox([-110, height * 0.36, 90, 20], '#FFFFFFB0', 10),
    skyline,
    drawShape(`M-140 ${height}v-50a44 44 0 0 1 76 16a30 30 0 0 1 44 34z`, '#7FB58A'),
    drawLine(`M0 0V${height}M-140 ${height * 0.3}H140`, WHITE, 10),
    drawBox([-170, height + 8, 340, 16], WHITE, 4),
    drawBox([-160, height + 24, 320, 8], SHADOW),
  ].join('');
}

export function drawCurtains(color: string): string {
  const curtain = [
    drawShape('M-205-36h84c0 200-14 380-26 540h-58z', color),
    drawLine('M-180-30V496M-152-30c0 200-6 380-14 526', SHADOW, 6),
  ];
  return [
    ...curtain,
    drawGroup('scale(-1 1)', curtain),
    drawLine('M-220-38H220', CHARCOAL, 8),
  ].join('');
}

export function drawPlant(potColor: string, scale = 1): string {
  const leaves = drawRepeated(7, (index) =>
    drawGroup(`rotate(${(index - 3) * 17}) scale(${1 - Math.abs(index - 3) * 0.11})`, [
      drawLine('M0 0V-110', '#25634A', 5),
      drawShape('M0-80c-46-40-36-110 0-160c36 50 46 120 0 160z', pickCyclic(LEAF_COLORS, index)),
    ]),
  );
  return drawGroup(`scale(${scale})`, [
    drawOval(0, 0, [52, 8], SHADOW),
    drawAt(0, -70, leaves),
    drawShape('M-46-84h92l-10 74q-2 10-12 10h-48q-10 0-12-10z', potColor),
  ]);
}

export function drawPoster({ wood, accent, fabric }: RoomPalette, variant: number): string {
  const motifs = [
    drawOval(14, 62, [22, 22], accent) + drawShape('M-48 150l34-62 26 40 14-20 22 42z', fabric),
    drawShape('M-42 150V76a42 42 0 0 1 84 0v74z', accent) +
      drawShape('M-20 150V84a20 20 0 0 1 40 0v66z', WHITE),
    drawOval(-12, 66, [32, 32], fabric) + drawOval(14, 112, [32, 32], `${accent}DD`),
  ];
  return [
    drawBox([-66, 6, 140, 176], SHADOW, 4),
    drawBox([-70, 0, 140, 176], wood, 4),
    drawBox([-63, 7, 126, 162], WHITE),
    pickCyclic(motifs, variant),
  ].join('');
}

export function drawPendantLamp(color: string, length: number): string {
  return [
    drawLine(`M0 0V${length}`, CHARCOAL, 4),
    drawOval(0, length + 52, [18, 18], '#FFF2C4'),
    drawShape(`M-62 ${length + 54}a62 56 0 0 1 124 0z`, color),
  ].join('');
}

export function drawLamp(height: number): string {
  return [
    drawOval(0, -height - 30, [84, 84], '#FFF2C426'),
    drawLine(`M0-4V${-height}M-24-4h48`, CHARCOAL, 8),
    drawShape(`M-46 ${-height}l16-66h60l16 66z`, '#FFF0C9'),
  ].join('');
}

export function drawBookshelf(palette: RoomPalette, variant: number): string {
  const colors = [palette.accent, WHITE, palette.fabric, CHARCOAL];
  const books = drawRepeated(7, (index) => {
    const height = pickCyclic([64, 78, 58, 72, 82], index + variant);
    return drawBox([-130 + index * 21, -height, 19, height], pickCyclic(colors, index), 2);
  });
  return [
    books,
    drawAt(90, 0, drawPlant(WHITE, 0.36)),
    drawBox([-150, 0, 300, 14], palette.wood, 3),
    drawBox([-144, 14, 288, 8], SHADOW),
  ].join('');
}

export function drawRug(color: string): string {
  return [
    drawOval(0, 0, [400, 64], color),
    drawOval(0, 0, [350, 50], HIGHLIGHT),
    drawOval(0, 0, [330, 44], color),
  ].join('');
}
