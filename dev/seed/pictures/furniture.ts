// The origin of each object is its bottom centre.

import { CHARCOAL, HIGHLIGHT, SHADOW, WHITE, type RoomPalette } from './palettes.ts';
import { drawBox, drawGroup, drawLine, drawOval, drawRepeated, drawShape } from './shapes.ts';

export function drawBed({ wood, accent, fabric }: RoomPalette): string {
  return [
    drawOval(0, 0, [290, 18], SHADOW),
    drawBox([-215, -330, 430, 220], wood, 26),
    drawRepeated(7, (index) => drawLine(`M${-162 + index * 54}-312v120`, SHADOW, 4)),
    drawShape('M-205-205h410l45 95h-500z', '#EFEAE0'),
    drawBox([-190, -268, 178, 84], WHITE, 30),
    drawBox([12, -268, 178, 84], WHITE, 30),
    drawGroup('rotate(-4 0 -210)', [drawBox([-62, -244, 124, 72], accent, 20)]),
    drawLine('M-228-40V-8M228-40V-8', wood, 20),
    drawBox([-250, -64, 500, 34], wood, 8),
    drawShape('M-226-168h452l34 58v42q0 18-18 18h-484q-18 0-18-18v-42z', fabric),
    drawShape('M-226-168h452l34 58h-520z', HIGHLIGHT),
    drawShape('M-222-176h444l16 28h-476z', WHITE),
    drawShape('M96-148h92l22 38v76h-100v-76z', accent),
  ].join('');
}

export function drawNightstand({ wood }: RoomPalette): string {
  return [
    drawOval(0, 0, [62, 8], SHADOW),
    drawLine('M-36-40l-6 36M36-40l6 36', wood, 9),
    drawBox([-54, -122, 108, 88], wood, 8),
    drawBox([-44, -112, 88, 34], HIGHLIGHT, 4),
    drawOval(0, -95, [5, 5], WHITE),
  ].join('');
}

export function drawSofa({ wood, accent, fabric }: RoomPalette): string {
  return [
    drawOval(0, 0, [290, 16], SHADOW),
    drawLine('M-220-50l-10 44M220-50l10 44', wood, 14),
    drawBox([-235, -250, 233, 170], fabric, 36),
    drawBox([2, -250, 233, 170], fabric, 36),
    drawGroup('rotate(-10 -150 -170)', [drawBox([-200, -226, 104, 100], accent, 22)]),
    drawGroup('rotate(9 150 -170)', [drawBox([96, -222, 104, 96], WHITE, 22)]),
    drawBox([-250, -134, 500, 94], fabric, 20),
    drawBox([-218, -134, 216, 52], HIGHLIGHT, 18),
    drawBox([2, -134, 216, 52], HIGHLIGHT, 18),
    ...[-278, 218].flatMap((x) => [
      drawBox([x, -180, 60, 140], fabric, 26),
      drawBox([x, -180, 60, 140], SHADOW, 26),
    ]),
  ].join('');
}

export function drawCoffeeTable({ wood, accent }: RoomPalette): string {
  return [
    drawLine('M-80-66l-16 62M80-66l16 62', CHARCOAL, 8),
    drawOval(0, -70, [130, 22], wood),
    drawOval(0, -76, [130, 20], WHITE),
    drawBox([-70, -92, 78, 14], accent, 3),
    drawBox([40, -106, 26, 30], CHARCOAL, 6),
  ].join('');
}

export function drawDesk({ wood, accent, fabric }: RoomPalette): string {
  return [
    drawOval(0, 0, [250, 12], SHADOW),
    drawLine('M-205-190l-14 186M205-190l14 186', wood, 14),
    drawBox([70, -190, 130, 70], WHITE, 6),
    drawLine('M120-156h30', CHARCOAL, 6),
    drawBox([-235, -206, 470, 20], wood, 6),
    drawBox([-10, -304, 144, 94], CHARCOAL, 8),
    drawBox([-2, -296, 128, 78], '#CFE8F0', 3),
    drawBox([-24, -214, 172, 8], '#AEB6B5', 4),
    drawLine('M-190-210l-16-84 54-50', CHARCOAL, 7),
    drawShape('M-176-356a38 38 0 0 1 62 40z', accent),
    drawBox([176, -240, 28, 34], accent, 6),
    drawLine('M-130-90l-18 116M-40-90l18 116', CHARCOAL, 9),
    drawBox([-150, -232, 130, 126], fabric, 38),
    drawBox([-160, -112, 150, 28], fabric, 14),
    drawBox([-160, -112, 150, 28], SHADOW, 14),
  ].join('');
}

function drawCabinets(y: number, height: number, count: number, color: string): string {
  return drawRepeated(count, (index) => {
    const x = -350 + index * 140;
    const handleY = height > 160 ? y + 26 : y + height - 22;
    return (
      drawBox([x + 2, y, 136, height], color, 5) +
      drawLine(`M${x + 52} ${handleY}h36`, '#D9B36C', 6)
    );
  });
}

export function drawKitchenUnits({ wood, accent, fabric }: RoomPalette): string {
  return [
    drawBox([-350, -370, 700, 150], WHITE),
    drawRepeated(13, (index) => drawLine(`M${-300 + index * 50}-370v150`, '#E4DFD3', 3)),
    drawLine('M-348-320h696M-348-270h696', '#E4DFD3', 3),
    drawBox([-344, -30, 688, 30], CHARCOAL),
    drawCabinets(-520, 150, 3, fabric),
    drawCabinets(-212, 190, 5, fabric),
    drawBox([-68, -212, 136, 190], CHARCOAL, 5),
    drawBox([-52, -160, 104, 100], '#55605E', 8),
    drawRepeated(4, (index) => drawOval(-42 + index * 28, -190, [6, 6], WHITE)),
    drawBox([-44, -278, 88, 48], accent, 12),
    drawLine('M-56-268h112M-8-284h16', CHARCOAL, 7),
    drawLine('M220-230v-66a24 24 0 0 0-48 0v10', '#7E8987', 9),
    drawBox([-300, -326, 64, 96], wood, 18),
    drawOval(-170, -258, [14, 14], '#F0A93B'),
    drawOval(-148, -260, [14, 14], '#D9573F'),
    drawShape('M-200-256h82a41 26 0 0 1-82 0z', fabric),
    drawBox([-360, -230, 720, 20], wood, 4),
  ].join('');
}

export function drawFridge(): string {
  return [
    drawOval(0, 0, [100, 9], SHADOW),
    drawBox([-86, -430, 172, 430], WHITE, 26),
    drawLine('M-84-290H84', SHADOW, 5),
    drawLine('M-60-370v50M-60-260v80', '#7E8987', 9),
    drawBox([10, -390, 44, 52], '#F2C566', 3),
  ].join('');
}

export function drawBathtub({ accent }: RoomPalette): string {
  return [
    drawOval(0, 0, [230, 14], SHADOW),
    drawLine('M-190-190V-500a40 40 0 0 1 80 0', '#B99552', 10),
    drawShape('M-146-476a36 26 0 0 1 72 0z', '#B99552'),
    drawLine('M-150-40l-12 34M150-40l12 34', '#B99552', 16),
    drawShape('M-235-180h470c0 100-40 150-120 150h-230c-80 0-120-50-120-150z', WHITE),
    drawBox([-250, -198, 500, 26], '#FFFFFF', 13),
    drawBox([70, -202, 90, 120], accent, 8),
    drawLine('M74-104h82', WHITE, 5),
  ].join('');
}

export function drawWashstand({ wood }: RoomPalette): string {
  return [
    drawOval(0, -440, [92, 92], wood),
    drawOval(0, -440, [83, 83], '#DDEEF2'),
    drawLine('M-40-430l56-56M-16-410l34-34', '#FFFFFF', 7),
    drawOval(0, 0, [120, 9], SHADOW),
    drawLine('M-90-60V-4M90-60V-4', CHARCOAL, 9),
    drawLine('M0-250v-44h-20', '#B99552', 9),
    drawShape('M-76-254h152c0 34-24 48-50 48h-52c-26 0-50-14-50-48z', WHITE),
    drawBox([-115, -208, 230, 156], wood, 8),
    drawLine('M-112-130h224', SHADOW, 4),
    drawLine('M-20-170h40M-20-92h40', WHITE, 6),
  ].join('');
}
