import {
  drawBookshelf,
  drawCurtains,
  drawLamp,
  drawPendantLamp,
  drawPlant,
  drawPoster,
  drawRug,
  drawWindow,
} from './decor.ts';
import {
  drawBathtub,
  drawBed,
  drawCoffeeTable,
  drawDesk,
  drawFridge,
  drawKitchenUnits,
  drawNightstand,
  drawSofa,
  drawWashstand,
} from './furniture.ts';
import { HIGHLIGHT, ROOM_PALETTES, SHADOW, WHITE, type RoomPalette } from './palettes.ts';
import {
  drawAt,
  drawBox,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  encodeJpeg,
  pickCyclic,
} from './shapes.ts';

const WIDTH = 1200;
const HEIGHT = 900;
const FLOOR_Y = 650;

function drawWallAndFloor({ wall, floor }: RoomPalette): string {
  return [
    drawBox([0, 0, WIDTH, FLOOR_Y], wall),
    drawBox([0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y], floor),
    drawRepeated(15, (index) => {
      const offset = (index - 7) * 90;
      return drawLine(`M${600 + offset} ${FLOOR_Y}L${600 + offset * 1.7} ${HEIGHT}`, SHADOW, 2);
    }),
    drawBox([0, FLOOR_Y - 24, WIDTH, 24], WHITE),
    drawBox([0, FLOOR_Y, WIDTH, 8], SHADOW),
  ].join('');
}

function drawSunnyWindow(x: number, variant: number, curtainColor: string): string {
  return [
    drawShape(`M${x - 130} 670h260l190 200h-370z`, HIGHLIGHT),
    drawAt(x, 150, drawWindow(330, variant), drawCurtains(curtainColor)),
  ].join('');
}

function drawBedroom(palette: RoomPalette, variant: number): string[] {
  return [
    drawSunnyWindow(260, variant, WHITE),
    drawAt(730, 775, drawRug('#EFE6D6')),
    variant % 3 === 0
      ? drawAt(750, 310, drawBookshelf(palette, variant))
      : drawAt(665, 185, drawPoster(palette, variant)) +
        drawAt(835, 185, drawPoster(palette, variant + 1)),
    drawAt(1065, 700, drawNightstand(palette), drawAt(0, -122, drawLamp(60))),
    drawAt(750, 760, drawBed(palette)),
    drawAt(390, 715, drawPlant(palette.accent, 0.9)),
  ];
}

function drawLivingRoom(palette: RoomPalette, variant: number): string[] {
  return [
    drawSunnyWindow(950, variant, palette.accent),
    drawAt(500, 775, drawRug('#EFE6D6')),
    drawRepeated(3, (index) =>
      drawAt(280 + index * 160, 215, drawPoster(palette, variant + index)),
    ),
    drawAt(110, 690, drawLamp(330)),
    drawAt(450, 715, drawSofa(palette)),
    drawAt(560, 800, drawCoffeeTable(palette)),
    drawAt(1020, 740, drawPlant(WHITE, 1.05)),
  ];
}

function drawStudy(palette: RoomPalette, variant: number): string[] {
  return [
    drawSunnyWindow(300, variant, palette.fabric),
    drawAt(700, 780, drawRug(palette.accent)),
    drawAt(740, 280, drawBookshelf(palette, variant)),
    drawAt(1040, 200, drawPoster(palette, variant)),
    drawAt(740, 720, drawDesk(palette)),
    drawAt(1080, 720, drawPlant(WHITE)),
  ];
}

function drawKitchen(palette: RoomPalette, variant: number): string[] {
  return [
    drawAt(620, 690, drawKitchenUnits(palette)),
    drawAt(840, 150, drawGroup('scale(0.75)', [drawWindow(190, variant)])),
    drawAt(160, 690, drawFridge()),
    drawAt(1085, 0, drawPendantLamp(palette.accent, 200)),
    drawAt(1085, 720, drawPlant(palette.accent, 0.9)),
    drawAt(600, 800, drawRug('#EFE6D6')),
  ];
}

function drawBathroom(palette: RoomPalette, variant: number): string[] {
  return [
    drawBox([0, 386, WIDTH, 240], palette.fabric),
    drawRepeated(20, (index) => drawLine(`M${30 + index * 60} 388v236`, HIGHLIGHT, 3)),
    drawLine('M0 446H1200M0 506H1200M0 566H1200', HIGHLIGHT, 3),
    drawAt(540, 140, drawWindow(180, variant)),
    drawAt(420, 750, drawBathtub(palette)),
    drawAt(880, 700, drawWashstand(palette)),
    drawAt(1090, 730, drawPlant(WHITE, 0.85)),
  ];
}

const ROOM_DRAWERS = {
  bedroom: drawBedroom,
  living: drawLivingRoom,
  study: drawStudy,
  kitchen: drawKitchen,
  bathroom: drawBathroom,
};

export type RoomKind = keyof typeof ROOM_DRAWERS;

/** Returns a JPEG. Rooms with the same `variant` share their colours, like the rooms of one flat. */
export function drawRoom(kind: RoomKind, variant: number): Promise<Blob> {
  const palette = pickCyclic(ROOM_PALETTES, variant);
  const parts = [drawWallAndFloor(palette), ...ROOM_DRAWERS[kind](palette, variant)];
  const mirror = variant % 2 ? `translate(${WIDTH} 0) scale(-1 1)` : 'scale(1)';
  return encodeJpeg(WIDTH, HEIGHT, drawGroup(mirror, parts));
}
