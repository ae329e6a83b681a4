import {
  METAL_COLOR,
  SKY_COLOR,
  SUN_COLOR,
  WOOD_COLOR,
  drawBuilding,
  drawCloud,
  drawTree,
} from './sceneObjects';
import {
  DARK_COLOR,
  GLASS_COLOR,
  SCENE_WIDTH,
  STEEL_COLOR,
  drawPanel,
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

function drawLandscape(groundColor: string): string[] {
  return [
    drawWall(SKY_COLOR),
    translateElement(74, 46, drawCloud()),
    translateElement(320, 60, drawCloud()),
    fillPath('M0 160L70 106L130 148L220 90L300 146L350 118L400 152V240H0Z', '#9CC3EC'),
    drawRectangle(0, 216, SCENE_WIDTH, 84, groundColor),
  ];
}

function drawWheels(): string {
  return drawRepeated(
    2,
    index =>
      drawCircle(130 + index * 150, 246, 20, DARK_COLOR) +
      drawCircle(130 + index * 150, 246, 9, STEEL_COLOR),
  );
}

function drawStreet({wall, accent}: Palette): string[] {
  return [
    ...drawLandscape('#8A94A3'),
    translateElement(54, 216, drawBuilding(wall, accent)),
    translateElement(356, 218, drawTree()),
    drawEllipse(205, 264, 140, 7, SHADOW),
  ];
}

export function drawGarden({wall, accent}: Palette): string[] {
  return [
    ...drawLandscape('#86C58E'),
    drawPanel(0, 156, SCENE_WIDTH, 62, wall),
    drawRepeated(2, index =>
      drawGroup(`translate(${66 + index * 268} 232) scale(1.4)`, [drawTree()]),
    ),
    drawRepeated(
      7,
      index =>
        drawCircle(128 + index * 24, 208, 16, '#3E9B62') +
        drawCircle(126 + index * 24, 200 + (index % 2) * 8, 4, accent),
    ),
    drawEllipse(200, 258, 86, 22, '#EADFCB'),
    drawEllipse(200, 256, 72, 15, '#3FB0C9'),
    strokePath('M200 254V226M200 232Q186 216 178 246M200 232Q214 216 222 246', WHITE, 2),
  ];
}

export function drawFacade({wall, furniture}: Palette): string[] {
  return [
    ...drawLandscape('#D8D2C4'),
    drawGroup('translate(200 246) scale(2.2 1.5)', [drawBuilding(wall, furniture)]),
    drawRepeated(2, index => translateElement(56 + index * 290, 252, drawTree())),
  ];
}

export function drawMovingTruck(palette: Palette): string[] {
  return [
    ...drawStreet(palette),
    drawPanel(76, 120, 172, 122, WHITE, 5),
    drawRectangle(88, 132, 148, 90, METAL_COLOR),
    drawRepeated(7, index =>
      translateElement(
        92 + (index % 4) * 36,
        188 - Math.floor(index / 4) * 35,
        drawPanel(0, 0, 33, 33, WOOD_COLOR) + drawRectangle(13, 0, 7, 14, HIGHLIGHT),
      ),
    ),
    fillPath('M252 156H300L330 198V244H252Z', palette.furniture),
    fillPath('M264 166H295L316 198H264Z', GLASS_COLOR),
    drawWheels(),
  ];
}

export function drawCar(palette: Palette): string[] {
  return [
    ...drawStreet(palette),
    fillPath(
      'M78 244V212Q80 200 112 196L148 160H240L282 196Q332 202 334 222V244Z',
      palette.furniture,
    ),
    fillPath('M128 196L154 168H190V196ZM198 168H236L268 196H198Z', GLASS_COLOR),
    strokePath('M92 210H306', HIGHLIGHT, 2),
    drawEllipse(324, 216, 8, 5, SUN_COLOR),
    drawWheels(),
  ];
}
