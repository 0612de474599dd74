import { CHARCOAL, WHITE } from './palettes.ts';
import { drawBox, drawLine, drawRepeated, encodeJpeg, pickCyclic } from './shapes.ts';

const LINE_WIDTHS = [480, 460, 475, 300, 0];

/** Returns a JPEG that looks like a signed contract from a distance, for use as a proof. */
export function drawLease(): Promise<Blob> {
  const content = [
    drawBox([0, 0, 600, 850], WHITE),
    '<text x="60" y="110" font-size="38" font-family="serif">Mietvertrag</text>',
    drawRepeated(19, (index) =>
      drawBox([60, 160 + index * 26, pickCyclic(LINE_WIDTHS, index), 8], '#C9CCC8', 4),
    ),
    drawLine('M70 750c30-70 40 30 60-20s20 30 44 0s30 14 70-6', '#2E4A8B', 3),
    drawLine('M60 770h200M340 770h200', CHARCOAL, 1),
  ];
  return encodeJpeg(600, 850, content.join(''));
}
