// Schematic documents: bars stand for text, so that no image resembles a real document.
import {SCENE_HEIGHT, SCENE_WIDTH} from './surfaces';
import {SUN_COLOR, WOOD_COLOR} from './sceneObjects';
import {
  HIGHLIGHT,
  SHADOW,
  WHITE,
  drawCircle,
  drawSvg,
  drawGroup,
  drawRectangle,
  drawRepeated,
  fillPath,
  strokePath,
} from './svg';

const TEXT_COLOR = '#A3B1C6';
const BORDER_COLORS = ['#1F5FB4', '#19744A', '#9C3548'];

function drawOnTable(elements: string[]): string {
  return drawSvg(SCENE_WIDTH, SCENE_HEIGHT, [
    drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, WOOD_COLOR),
    drawGroup('rotate(-2 200 150)', elements),
  ]);
}

function drawTextLines(rightX: number, topY: number, maxWidth: number): string {
  return drawRepeated(4, index => {
    const width = maxWidth - (index % 3) * 28;
    return drawRectangle(rightX - width, topY + index * 24, width, 9, TEXT_COLOR, 4);
  });
}

export function drawIdentityCard(portraitSvg: string): string {
  return drawOnTable([
    drawRectangle(39, 54, 330, 204, SHADOW, 14),
    drawRectangle(35, 48, 330, 204, '#F1F7FD', 14),
    drawRectangle(51, 62, 298, 34, BORDER_COLORS[0], 8),
    drawRectangle(140, 74, 120, 10, WHITE, 5),
    drawGroup('translate(51 112) scale(0.6)', [portraitSvg]),
    drawTextLines(349, 128, 156),
  ]);
}

export function drawLicense(variantNumber: number): string {
  const borderColor = BORDER_COLORS[variantNumber % BORDER_COLORS.length];
  return drawOnTable([
    drawRectangle(34, 32, 340, 248, SHADOW, 4),
    drawRectangle(30, 26, 340, 248, '#FFFBF0', 4),
    strokePath('M44 40H356V260H44Z', borderColor, 4),
    drawRectangle(125, 66, 150, 15, borderColor, 7),
    drawTextLines(330, 108, 210),
    fillPath('M80 214L72 250L92 241L112 250L104 214Z', borderColor),
    drawCircle(92, 204, 24, SUN_COLOR),
    drawCircle(92, 204, 16, HIGHLIGHT),
    strokePath('M250 232Q268 200 272 226T292 222T326 222', '#34435E', 2.5),
  ]);
}
