import { WHITE } from './palettes.ts';
import { drawBox, drawRepeated, encodeJpeg, pickCyclic } from './shapes.ts';

const LINE_WIDTHS = [480, 460, 475, 300, 0];

/** Returns a JPEG that looks like an admission letter from a distance. */
export function drawAdmissionLetter(studentName: string, universityName: string): Promise<Blob> {
  const content = [
    drawBox([0, 0, 600, 850], WHITE),
    `<text x="60" y="100" font-size="32" font-family="serif">${universityName}</text>`,
    `<text x="60" y="180" font-size="22" font-family="serif">Admission of ${studentName}</text>`,
    drawRepeated(14, (index) =>
      drawBox([60, 230 + index * 26, pickCyclic(LINE_WIDTHS, index), 8], '#C9CCC8', 4),
    ),
  ];
  return encodeJpeg(600, 850, content.join(''));
}
