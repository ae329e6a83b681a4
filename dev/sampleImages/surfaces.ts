import {HIGHLIGHT, SHADOW, WHITE, drawRectangle, drawRepeated, strokePath} from './svg';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;
const FLOOR_Y = 232;
export const DARK_COLOR = '#2F3947';
export const STEEL_COLOR = '#B9C2CE';
export const GLASS_COLOR = '#CFE6F3';

export interface Palette {
  wall: string;
  floor: string;
  furniture: string;
  accent: string;
}

/** Returns the elements of a whole scene, back to front. */
export type SceneRenderer = (palette: Palette) => string[];

export function drawWall(color: string): string {
  return drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, color);
}

export function drawTiledWall(color: string): string {
  return (
    drawWall(color) +
    drawRepeated(13, index =>
      strokePath(`M${index * 34} 0V${FLOOR_Y}M0 ${index * 22}H${SCENE_WIDTH}`, HIGHLIGHT, 1.5),
    )
  );
}

export function drawFloor(color: string): string {
  return [
    drawRectangle(0, FLOOR_Y, SCENE_WIDTH, SCENE_HEIGHT - FLOOR_Y, color),
    drawRepeated(11, index =>
      strokePath(`M${index * 40} ${FLOOR_Y}L${index * 64 - 120} ${SCENE_HEIGHT}`, SHADOW, 1),
    ),
    drawRectangle(0, FLOOR_Y - 8, SCENE_WIDTH, 8, WHITE),
    drawRectangle(0, FLOOR_Y, SCENE_WIDTH, 4, SHADOW),
  ].join('');
}

/** A rectangle that casts a shadow on the wall behind it. */
export function drawPanel(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  cornerRadius = 2,
): string {
  return (
    drawRectangle(x + 3, y + 3, width, height, SHADOW, cornerRadius) +
    drawRectangle(x, y, width, height, color, cornerRadius)
  );
}

/** Side light and darker corners, over the whole scene. */
export function drawLighting(): string {
  const stops =
    '<stop stop-color="#FFF8E6" stop-opacity="0.2"/><stop offset="0.55" stop-color="#FFF8E6" stop-opacity="0"/><stop offset="1" stop-color="#1B2A41" stop-opacity="0.2"/>';
  return `<radialGradient id="light" cx="0.35" cy="0.3" r="0.95">${stops}</radialGradient>${drawWall('url(#light)')}`;
}
