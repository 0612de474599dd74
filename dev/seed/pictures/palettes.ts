export const ROOM_PALETTES = [
  { wall: '#F3E3D0', floor: '#C99A6B', wood: '#9C6B43', accent: '#C8553D', fabric: '#2F6F62' },
  { wall: '#C9DCD2', floor: '#DDB98E', wood: '#B07E4F', accent: '#E9A93A', fabric: '#35596B' },
  { wall: '#2F5560', floor: '#B9875A', wood: '#D9A873', accent: '#F0B45B', fabric: '#D9775B' },
  { wall: '#F2D3C7', floor: '#D8B48C', wood: '#A9744A', accent: '#3F7D6E', fabric: '#B5523F' },
  { wall: '#EDEBE4', floor: '#A9794F', wood: '#C79A68', accent: '#E07B4A', fabric: '#3D5A8A' },
  { wall: '#F4DFA6', floor: '#B98A5E', wood: '#8A5A3A', accent: '#D96C4F', fabric: '#476F55' },
  { wall: '#CFDDEA', floor: '#E0C29B', wood: '#B58555', accent: '#E58C78', fabric: '#2E4A6B' },
  { wall: '#7C9A83', floor: '#CFA578', wood: '#8B5E3C', accent: '#D9694A', fabric: '#E5B95C' },
  { wall: '#D98E6F', floor: '#E2C6A0', wood: '#7D5237', accent: '#F2C566', fabric: '#285A55' },
];

export type RoomPalette = (typeof ROOM_PALETTES)[number];

export const WHITE = '#FCFAF5';
export const CHARCOAL = '#2B3230';
export const SHADOW = 'rgba(40, 25, 10, 0.13)';
export const HIGHLIGHT = 'rgba(255, 255, 255, 0.2)';
