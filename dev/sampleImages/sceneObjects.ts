// Each function draws around the origin; the caller positions the result with `translateElement`.
import {
  HIGHLIGHT,
  SHADOW,
  WHITE,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawRectangle,
  drawRepeated,
  fillPath,
  strokePath,
} from './svg';

export const WOOD_COLOR = '#C8935F';
export const DARK_WOOD_COLOR = '#9A6A3F';
export const METAL_COLOR = '#5B6B84';
export const SKY_COLOR = '#B5DCFC';
export const SUN_COLOR = '#FFD66E';

const LEAF_COLORS = ['#3E9B62', '#5DB87A'];
const BOOK_COLORS = ['#E2738A', '#3E9FB5', '#E9A23B', '#4F4A9A', '#5AA86F'];

export function drawWindow(): string {
  return [
    drawRectangle(-42, 0, 84, 100, WHITE, 5),
    drawRectangle(-36, 6, 72, 88, SKY_COLOR, 2),
    drawCircle(18, 26, 9, SUN_COLOR),
    fillPath('M-36 78L-14 52L4 72L18 60L36 80V94H-36Z', '#8DB7E6'),
    strokePath('M0 4V96M-38 46H38', WHITE, 4),
    drawRectangle(-46, 102, 92, 5, SHADOW, 2),
    drawRectangle(-48, 96, 96, 7, WHITE, 3),
  ].join('');
}

export function drawPottedPlant(potColor: string): string {
  return [
    drawEllipse(0, 0, 24, 5, SHADOW),
    drawRepeated(5, index =>
      drawGroup(`translate(0 -28) rotate(${index * 23 - 46})`, [
        fillPath('M0 0Q-17-36 0-64Q17-36 0 0Z', LEAF_COLORS[index % 2]),
        strokePath('M0-8V-48', HIGHLIGHT, 1.2),
      ]),
    ),
    fillPath('M-18-30H18L13 0H-13Z', potColor),
    drawRectangle(-20, -34, 40, 8, WHITE, 3),
  ].join('');
}

export function drawPendantLamp(color: string): string {
  return [
    fillPath('M-20 54H20L52 150H-52Z', '#FFF6D638'),
    strokePath('M0 0V34', METAL_COLOR, 2),
    drawCircle(0, 55, 7, SUN_COLOR),
    fillPath('M-23 55Q-21 32 0 32T23 55Z', color),
  ].join('');
}

export function drawShelf(content: string): string {
  return (
    content + drawRectangle(-42, 4, 84, 6, SHADOW, 2) + drawRectangle(-45, 0, 90, 6, WOOD_COLOR, 2)
  );
}

export function drawBooks(colorOffset: number): string {
  return drawRepeated(6, index => {
    const height = 28 + ((index + colorOffset) % 3) * 5;
    const x = index * 12 - 36;
    const color = BOOK_COLORS[(index + colorOffset) % BOOK_COLORS.length];
    return (
      drawRectangle(x, -height, 11, height, color, 1.5) +
      drawRectangle(x + 2, 6 - height, 7, 3, HIGHLIGHT)
    );
  });
}

export function drawBottles(): string {
  return drawRepeated(3, index =>
    drawGroup(`translate(${index * 24 - 24}) scale(1 ${1 - index * 0.14})`, [
      drawRectangle(-4, -40, 8, 10, WHITE, 2),
      drawRectangle(-9, -32, 18, 32, BOOK_COLORS[index], 5),
      drawRectangle(-9, -20, 18, 10, HIGHLIGHT),
    ]),
  );
}

export function drawMug(color: string): string {
  return [
    strokePath('M-4-32Q-9-38-4-43T-4-54M5-32Q0-38 5-43', WHITE, 2),
    strokePath('M12-20Q24-20 22-12T12-6', color, 4),
    drawRectangle(-13, -26, 26, 26, color, 5),
  ].join('');
}

export function drawTree(): string {
  return [
    drawEllipse(0, 0, 28, 5, SHADOW),
    drawRectangle(-5, -56, 10, 56, DARK_WOOD_COLOR, 3),
    drawCircle(-18, -68, 24, LEAF_COLORS[0]),
    drawCircle(19, -70, 23, LEAF_COLORS[0]),
    drawCircle(0, -92, 29, LEAF_COLORS[1]),
  ].join('');
}

export function drawCloud(): string {
  return (
    drawRectangle(-32, 0, 64, 16, WHITE, 8) +
    drawCircle(-8, 0, 14, WHITE) +
    drawCircle(11, 3, 10, WHITE)
  );
}

export function drawBuilding(wallColor: string, trimColor: string): string {
  return [
    drawRectangle(-42, -132, 84, 132, wallColor),
    drawRectangle(30, -132, 12, 132, SHADOW),
    drawRectangle(-46, -139, 92, 9, trimColor, 2),
    drawRepeated(9, index =>
      drawRectangle((index % 3) * 21 - 34, Math.floor(index / 3) * 29 - 120, 14, 19, '#7FB0E4', 2),
    ),
    drawRectangle(-17, -28, 22, 28, trimColor, 2),
  ].join('');
}
