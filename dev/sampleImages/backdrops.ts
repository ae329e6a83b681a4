import {mdiHammer, mdiHandSaw, mdiPliers, mdiRulerSquare, mdiScrewdriver, mdiWrench} from '@mdi/js';
import {
  DARK_WOOD_COLOR,
  METAL_COLOR,
  SKY_COLOR,
  SUN_COLOR,
  WOOD_COLOR,
  drawBooks,
  drawBottles,
  drawBuilding,
  drawCloud,
  drawMug,
  drawPendantLamp,
  drawPottedPlant,
  drawShelf,
  drawToolbox,
  drawTree,
  drawWindow,
} from './sceneObjects';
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

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

const FLOOR_Y = 226;
const TOOL_ICON_PATHS = [
  mdiHammer,
  mdiWrench,
  mdiPliers,
  mdiScrewdriver,
  mdiHandSaw,
  mdiRulerSquare,
];

export interface Palette {
  wall: string;
  floor: string;
  subject: string;
  accent: string;
}

/** Fills the scene and leaves its centre free for the subject. */
export type BackdropRenderer = (palette: Palette) => string[];

function drawWall(color: string): string {
  return drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, color);
}

function drawFloor(color: string): string {
  return [
    drawRectangle(0, FLOOR_Y, SCENE_WIDTH, SCENE_HEIGHT - FLOOR_Y, color),
    drawRepeated(9, index =>
      strokePath(`M${index * 50} ${FLOOR_Y}L${index * 76 - 104} ${SCENE_HEIGHT}`, SHADOW, 1),
    ),
    drawRectangle(0, FLOOR_Y - 8, SCENE_WIDTH, 9, WHITE),
  ].join('');
}

function drawTabletop(): string {
  return [
    drawRectangle(0, FLOOR_Y, SCENE_WIDTH, 54, WOOD_COLOR),
    strokePath('M14 240H92M250 236H330M60 270H150M290 268H384', HIGHLIGHT, 1.2),
    drawRectangle(0, 280, SCENE_WIDTH, 20, DARK_WOOD_COLOR),
  ].join('');
}

export function drawUtilityRoom({wall, floor, accent}: Palette): string[] {
  const pipePath = 'M-6 52H34Q52 52 52 70V220';
  return [
    drawWall(wall),
    drawRepeated(13, index =>
      strokePath(
        `M${index * 32 + 8} 0V${FLOOR_Y}M0 ${index * 32 - 6}H${SCENE_WIDTH}`,
        HIGHLIGHT,
        2,
      ),
    ),
    translateElement(4, 4, strokePath(pipePath, SHADOW, 11)),
    strokePath(pipePath, '#A5B3C7', 11),
    strokePath(pipePath, HIGHLIGHT, 3),
    drawCircle(52, 112, 17, METAL_COLOR),
    drawCircle(52, 112, 13, WHITE),
    strokePath('M52 112L59 105', '#DC4A2D', 2.5),
    drawRectangle(43, 160, 18, 20, METAL_COLOR, 3),
    strokePath('M52 170H80', accent, 7),
    drawFloor(floor),
    translateElement(342, 96, drawShelf(drawBottles())),
    translateElement(338, 268, drawToolbox(accent)),
  ];
}

export function drawLivingRoom({wall, accent}: Palette): string[] {
  return [
    drawWall(wall),
    drawRepeated(10, index => drawRectangle(index * 42, 0, 20, FLOOR_Y, '#FFFFFF2B')),
    drawFloor('#DDB58A'),
    drawEllipse(200, 258, 132, 25, accent),
    strokePath('M82 258a118 19 0 1 0 236 0a118 19 0 1 0-236 0', WHITE, 2),
    translateElement(62, 48, drawWindow()),
    translateElement(338, 0, drawPendantLamp(accent)),
    translateElement(350, 254, drawPottedPlant(accent)),
  ];
}

export function drawWorkshop({wall, accent}: Palette): string[] {
  return [
    drawWall(wall),
    drawRectangle(18, 42, 92, 144, SHADOW, 6),
    drawRectangle(14, 38, 92, 144, '#F2DFC2', 6),
    ...TOOL_ICON_PATHS.map((iconPath, index) =>
      drawGroup(
        `translate(${22 + (index % 2) * 42} ${50 + Math.floor(index / 2) * 44}) scale(1.4)`,
        [fillPath(iconPath, METAL_COLOR)],
      ),
    ),
    drawTabletop(),
    translateElement(336, 0, drawPendantLamp(accent)),
    translateElement(342, 252, drawToolbox(accent)),
    translateElement(58, 256, drawMug(WHITE)),
  ];
}

export function drawStudy({wall, accent}: Palette): string[] {
  return [
    drawWall(wall),
    translateElement(60, 78, drawShelf(drawBooks(0))),
    translateElement(60, 142, drawShelf(drawBooks(2))),
    translateElement(340, 34, drawWindow()),
    drawTabletop(),
    translateElement(62, 256, drawMug(accent)),
    drawGroup('translate(344 252) scale(0.8)', [drawPottedPlant(accent)]),
  ];
}

export function drawYard({wall, accent}: Palette): string[] {
  return [
    drawWall(SKY_COLOR),
    drawCircle(346, 48, 32, HIGHLIGHT),
    drawCircle(346, 48, 21, SUN_COLOR),
    translateElement(74, 36, drawCloud()),
    translateElement(300, 66, drawCloud()),
    fillPath('M0 170L70 116L130 158L220 100L300 156L350 128L400 162V240H0Z', '#9CC3EC'),
    fillPath('M0 214Q110 186 220 208T400 200V300H0Z', '#93D19B'),
    drawRectangle(0, 236, SCENE_WIDTH, 40, '#EADFCB'),
    drawRepeated(9, index => strokePath(`M${index * 50} 237L${index * 60 - 40} 275`, SHADOW, 1)),
    drawRectangle(0, 276, SCENE_WIDTH, 24, '#74BF83'),
    translateElement(56, 236, drawBuilding(wall, accent)),
    translateElement(350, 234, drawTree()),
  ];
}
