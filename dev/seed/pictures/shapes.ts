// Each draw function returns SVG markup.

import sharp, { type Sharp } from 'sharp';

/** Fills a phone's width at twice its point size. A debug server is slow to process more. */
const MAX_IMAGE_EDGE = 800;

/** Returns the item at `index`, continuing from the start after the last one. */
export function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

type Box = [x: number, y: number, width: number, height: number];

export function drawBox([x, y, width, height]: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawOval(x: number, y: number, radii: [number, number], fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radii[0]}" ry="${radii[1]}" fill="${fill}"/>`;
}

export function drawShape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function drawLine(outline: string, color: string, width: number): string {
  return `<path d="${outline}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(transform: string, parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

/** Moves `parts`, which are drawn around their own origin, to `x` and `y`. */
export function drawAt(x: number, y: number, ...parts: string[]): string {
  return drawGroup(`translate(${x} ${y})`, parts);
}

export function drawRepeated(count: number, drawPart: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawPart(index)).join('');
}

export async function convertToJpegBlob(image: Sharp): Promise<Blob> {
  const bytes = await image
    .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90 })
    .toBuffer();
  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}

export function encodeJpeg(width: number, height: number, content: string): Promise<Blob> {
  const svg = `<svg width="${width}" height="${height}">${content}</svg>`;
  return convertToJpegBlob(sharp(Buffer.from(svg)));
}
