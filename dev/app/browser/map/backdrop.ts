// An invented town, drawn from a rotated and warped grid. It is fixed to the coordinates, so it
// moves and scales with the markers, but it shows no real street.

import { convertToPixels, type Camera, type Point, type Size } from './camera';

const PALETTES = {
  light: {
    land: '#F1F0EA',
    building: '#E5E3DB',
    park: '#CFE8C6',
    water: '#AED9F0',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    roadEdge: '#D8D5CB',
    highway: '#FBE3A2',
  },
  dark: {
    land: '#10181A',
    building: '#151F22',
    park: '#122C23',
    water: '#15344B',
    street: '#1F2B2E',
    mainRoad: '#2F3D41',
    roadEdge: '#0B1113',
    highway: '#4A4838',
  },
};

/** The edge of a block, in Web Mercator units. The other distances are counted in blocks. */
const BLOCK_SIZE = 210;
const MAIN_ROAD_INTERVAL = 6;
const HIGHWAY_INTERVAL = 24;
const RIVER_INTERVAL = 44;
const GRID_ROTATION = 0.42;
/** Exceeds the largest displacement in `convertGridToWorld`. */
const WARP_MARGIN = 6;

const MIN_BLOCK_PIXELS = { mainRoads: 1.5, streets: 7, buildings: 34 };

type GridPoint = [column: number, row: number];

interface Scene {
  context: CanvasRenderingContext2D;
  palette: (typeof PALETTES)['light'];
  blockPixels: number;
  columns: number[];
  rows: number[];
  tracePath(points: GridPoint[]): void;
}

/** A repeatable value from 0 to 1. */
function hashCell(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43_758.5453;
  return value - Math.floor(value);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function convertGridToWorld([column, row]: GridPoint): Point {
  const x = column + 2.6 * Math.sin(row / 9) + 0.7 * Math.sin(row / 3.1 + column / 4.3);
  const y = row + 2.2 * Math.sin(column / 11 + 1) + 0.7 * Math.sin(column / 2.9 - row / 5.1);
  return rotatePoint({ x: x * BLOCK_SIZE, y: y * BLOCK_SIZE }, GRID_ROTATION);
}

function listIndices(center: number, radius: number): number[] {
  const firstIndex = Math.floor(center / BLOCK_SIZE - radius);
  return Array.from({ length: Math.ceil(2 * radius) + 2 }, (_, offset) => firstIndex + offset);
}

function isPark(column: number, row: number): boolean {
  return (
    hashCell(Math.floor(column / 3), Math.floor(row / 2), 1) < 0.08 ||
    hashCell(column, row, 2) < 0.025
  );
}

function getCorners(column: number, row: number, width: number, height: number): GridPoint[] {
  return [
    [column, row],
    [column + width, row],
    [column + width, row + height],
    [column, row + height],
  ];
}

function fillBlocks(
  { context, columns, rows }: Scene,
  color: string,
  traceBlock: (column: number, row: number) => void,
): void {
  context.beginPath();
  columns.forEach((column) => rows.forEach((row) => traceBlock(column, row)));
  context.fillStyle = color;
  context.fill();
}

function strokePath(context: CanvasRenderingContext2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

function drawParks(scene: Scene): void {
  fillBlocks(scene, scene.palette.park, (column, row) => {
    if (isPark(column, row)) scene.tracePath(getCorners(column, row, 1, 1));
  });
}

function drawBuildings(scene: Scene): void {
  fillBlocks(scene, scene.palette.building, (column, row) => {
    if (isPark(column, row)) return;
    getCorners(column + 0.13, row + 0.13, 0.4, 0.4).forEach(([left, top], index) => {
      const width = 0.22 + 0.13 * hashCell(column, row, 10 + index);
      const height = 0.22 + 0.13 * hashCell(column, row, 20 + index);
      scene.tracePath(getCorners(left, top, width, height));
    });
  });
}

function drawStreets({ context, palette, blockPixels, columns, rows, tracePath }: Scene): void {
  context.beginPath();
  for (const column of columns) {
    for (const row of rows.filter((index) => !isPark(column, index))) {
      const corner: GridPoint = [column, row];
      if (hashCell(column, row, 3) < 0.84) tracePath([corner, [column + 1, row]]);
      if (hashCell(column, row, 4) < 0.72) tracePath([corner, [column, row + 1]]);
    }
  }
  strokePath(context, palette.street, Math.max(1, blockPixels * 0.09));
}

function drawRivers({ context, palette, blockPixels, columns, rows, tracePath }: Scene): void {
  context.beginPath();
  for (const row of rows.filter((index) => index % RIVER_INTERVAL === 0)) {
    tracePath(columns.map((column) => [column, row + 3 + 1.6 * Math.sin(column / 3.7)]));
  }
  strokePath(context, palette.water, Math.max(1.5, blockPixels * 0.6));
}

function drawRoads(scene: Scene, interval: number, color: string, width: number): void {
  const { context, palette, columns, rows, tracePath } = scene;
  context.beginPath();
  for (const column of columns.filter((index) => index % interval === 0)) {
    tracePath(rows.map((row) => [column, row]));
  }
  for (const row of rows.filter((index) => index % interval === 0)) {
    tracePath(columns.map((column) => [column, row]));
  }
  strokePath(context, palette.roadEdge, width + 1.5);
  strokePath(context, color, width);
}

function createScene(
  context: CanvasRenderingContext2D,
  camera: Camera,
  size: Size,
  palette: Scene['palette'],
): Scene {
  const blockPixels = BLOCK_SIZE / camera.unitsPerPixel;
  const radius = Math.hypot(size.width, size.height) / 2 / blockPixels + WARP_MARGIN;
  const gridCenter = rotatePoint(camera.center, -GRID_ROTATION);
  return {
    context,
    palette,
    blockPixels,
    columns: listIndices(gridCenter.x, radius),
    rows: listIndices(gridCenter.y, radius),
    tracePath(points) {
      points.forEach((point, index) => {
        const { x, y } = convertToPixels(convertGridToWorld(point), camera, size);
        if (index === 0) context.moveTo(x, y);
        else context.lineTo(x, y);
      });
    },
  };
}

export function drawBackdrop(
  canvas: HTMLCanvasElement,
  camera: Camera,
  size: Size,
  colorScheme: keyof typeof PALETTES,
): void {
  const palette = PALETTES[colorScheme];
  canvas.width = size.width * window.devicePixelRatio;
  canvas.height = size.height * window.devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.width, size.height);

  const blockPixels = BLOCK_SIZE / camera.unitsPerPixel;
  if (blockPixels < MIN_BLOCK_PIXELS.mainRoads) {
    return;
  }
  const scene = createScene(context, camera, size, palette);
  drawParks(scene);
  if (blockPixels >= MIN_BLOCK_PIXELS.buildings) drawBuildings(scene);
  if (blockPixels >= MIN_BLOCK_PIXELS.streets) drawStreets(scene);
  drawRivers(scene);
  drawRoads(scene, MAIN_ROAD_INTERVAL, palette.mainRoad, Math.max(1, blockPixels * 0.17));
  drawRoads(scene, HIGHWAY_INTERVAL, palette.highway, Math.max(2, blockPixels * 0.22));
}
