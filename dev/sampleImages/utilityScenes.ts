import {
  DARK_WOOD_COLOR,
  METAL_COLOR,
  SKY_COLOR,
  SUN_COLOR,
  WOOD_COLOR,
  drawBottles,
  drawPottedPlant,
  drawShelf,
  drawWindow,
} from './sceneObjects';
import {
  DARK_COLOR,
  GLASS_COLOR,
  STEEL_COLOR,
  drawFloor,
  drawPanel,
  drawTiledWall,
  drawWall,
  type Palette,
} from './surfaces';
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
  translateElement,
} from './svg';

function drawCabinets(count: number, height: number, color: string): string {
  return drawRepeated(count, index =>
    translateElement(
      index * 60,
      0,
      drawPanel(0, 0, 58, height, color) +
        drawRectangle(6, 6, 46, height - 12, '#0000000F', 1) +
        strokePath(`M${index % 2 === 0 ? 48 : 10} ${height / 2 - 8}v16`, STEEL_COLOR, 2.5),
    ),
  );
}

function drawFaucet(): string {
  return strokePath('M0 0V-24Q0-36 11-36T22-24M-9-8H0', METAL_COLOR, 4);
}

export function drawKitchen({wall, floor, furniture, accent}: Palette): string[] {
  return [
    drawTiledWall(wall),
    drawFloor(floor),
    translateElement(20, 34, drawCabinets(2, 72, WHITE)),
    translateElement(260, 34, drawCabinets(2, 72, WHITE)),
    fillPath('M184 0H216V62L246 92V100H154V92L184 62Z', STEEL_COLOR),
    drawRectangle(24, 240, 352, 12, DARK_COLOR),
    translateElement(20, 172, drawCabinets(6, 72, furniture)),
    drawRectangle(140, 172, 118, 72, STEEL_COLOR, 2),
    drawRectangle(152, 196, 94, 40, DARK_COLOR, 4),
    drawRepeated(5, index => drawCircle(163 + index * 18, 184, 4, DARK_COLOR)),
    drawPanel(14, 162, 372, 10, WOOD_COLOR),
    translateElement(72, 160, drawFaucet()),
    drawRectangle(156, 158, 88, 4, DARK_COLOR),
    drawRectangle(178, 138, 42, 20, accent, 5),
    strokePath('M174 138H224M195 133H203', DARK_COLOR, 3),
    drawGroup('translate(338 162) scale(0.5)', [drawPottedPlant(WHITE)]),
  ];
}

export function drawBathroom({wall, furniture, accent}: Palette): string[] {
  return [
    drawTiledWall(wall),
    drawFloor('#B7BEC7'),
    drawRectangle(238, 22, 150, 220, '#9CCBE666'),
    strokePath('M344 170V62Q344 46 326 46H312V56M296 58H328M332 150H356', METAL_COLOR, 5),
    drawRepeated(5, index => strokePath(`M${298 + index * 7} 68l${index * 3 - 6} 62`, WHITE, 1.2)),
    strokePath('M238 242V22H388V242M250 130V160', DARK_COLOR, 3),
    drawPanel(232, 240, 162, 12, WHITE),
    drawCircle(100, 76, 42, WOOD_COLOR),
    drawCircle(100, 76, 38, GLASS_COLOR),
    strokePath('M80 80L104 56M92 90L118 64', HIGHLIGHT, 5),
    translateElement(41, 176, drawCabinets(2, 62, furniture)),
    translateElement(70, 168, drawFaucet()),
    fillPath('M74 150H138Q136 170 118 170H94Q76 170 74 150Z', WHITE),
    drawPanel(34, 169, 132, 8, WHITE),
    strokePath('M176 112H222', METAL_COLOR, 3),
    drawPanel(184, 109, 30, 62, accent),
    drawEllipse(110, 270, 70, 12, accent),
  ];
}

export function drawHeatingRoom({wall, floor, accent}: Palette): string[] {
  return [
    drawWall(wall),
    drawFloor(floor),
    drawRectangle(80, 0, 20, 46, STEEL_COLOR),
    strokePath('M70 150V212H200M110 150V168H200', '#B9713F', 5),
    strokePath('M62 176H78M132 161V175', '#DC4A2D', 5),
    drawPanel(48, 42, 84, 112, WHITE, 7),
    drawRectangle(56, 124, 68, 22, DARK_COLOR, 4),
    drawRectangle(79, 130, 22, 10, SKY_COLOR, 2),
    drawRepeated(2, index => drawCircle(67 + index * 46, 135, 5, STEEL_COLOR)),
    translateElement(256, 30, drawWindow()),
    drawRepeated(10, index => drawPanel(186 + index * 14, 156, 12, 64, WHITE, 5)),
    translateElement(362, 260, drawPottedPlant(accent)),
  ];
}

export function drawWaterHeater({wall, floor, furniture}: Palette): string[] {
  return [
    drawTiledWall(wall),
    drawFloor(floor),
    drawRectangle(266, 0, 28, 40, STEEL_COLOR),
    strokePath('M260 146V186', '#DC4A2D', 5),
    strokePath('M300 146V186', '#4A7FD6', 5),
    drawPanel(236, 36, 88, 114, WHITE, 7),
    drawCircle(280, 90, 13, DARK_COLOR),
    fillPath('M280 81Q292 98 280 98T280 81Z', SKY_COLOR),
    drawRepeated(2, index => drawCircle(262 + index * 36, 128, 8, STEEL_COLOR)),
    translateElement(20, 34, drawCabinets(3, 70, furniture)),
    translateElement(20, 194, drawCabinets(6, 72, furniture)),
    translateElement(120, 182, drawFaucet()),
    drawPanel(14, 184, 372, 10, WHITE),
  ];
}

export function drawLaundry({wall, floor, furniture}: Palette): string[] {
  return [
    drawTiledWall(wall),
    drawFloor(floor),
    drawPanel(30, 50, 92, 198, STEEL_COLOR, 7),
    strokePath('M31 118H121M108 84V106M108 132V170', METAL_COLOR, 3),
    drawPanel(142, 144, 98, 104, WHITE, 6),
    drawRectangle(198, 152, 32, 10, DARK_COLOR, 2),
    drawCircle(180, 157, 6, STEEL_COLOR),
    drawCircle(191, 204, 33, STEEL_COLOR),
    drawCircle(191, 204, 25, DARK_COLOR),
    strokePath('M175 200Q178 188 190 186', HIGHLIGHT, 4),
    translateElement(254, 144, drawCabinets(2, 104, furniture)),
    drawPanel(136, 134, 242, 9, WOOD_COLOR),
    translateElement(254, 34, drawCabinets(2, 60, furniture)),
    translateElement(190, 88, drawShelf(drawBottles())),
  ];
}

export function drawEntrance({wall, floor, furniture, accent}: Palette): string[] {
  return [
    drawWall(wall),
    drawFloor(floor),
    drawPanel(138, 34, 124, 198, WHITE),
    drawRectangle(148, 44, 104, 188, furniture),
    drawRepeated(3, index => drawRectangle(164, 58 + index * 56, 62, 46, SHADOW, 2)),
    drawRectangle(234, 126, 11, 36, DARK_COLOR, 3),
    strokePath('M240 140H220', SUN_COLOR, 4),
    drawPanel(284, 100, 34, 46, WHITE, 4),
    drawRectangle(289, 106, 24, 22, DARK_COLOR, 2),
    drawCircle(332, 48, 12, DARK_COLOR),
    drawPanel(314, 36, 36, 12, WHITE, 4),
    fillPath('M150 242H250L264 268H136Z', DARK_WOOD_COLOR),
    drawGroup('translate(76 254) scale(1.4)', [drawPottedPlant(accent)]),
  ];
}
