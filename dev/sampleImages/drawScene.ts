import {SimpleFaker} from '@faker-js/faker';
import type {Category} from '@havali/domain';
import * as iconPaths from '@mdi/js';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  drawLivingRoom,
  drawStudy,
  drawUtilityRoom,
  drawWorkshop,
  drawYard,
  type BackdropRenderer,
  type Palette,
} from './backdrops';
import {SUN_COLOR} from './sceneObjects';
import {
  SHADOW,
  WHITE,
  drawSvg,
  drawEllipse,
  drawGroup,
  drawRepeated,
  fillPath,
  strokePath,
  translateElement,
} from './svg';

const PALETTES: Palette[] = [
  {wall: '#D5E7FA', floor: '#A9C3E2', subject: '#2563EB', accent: '#F0913A'},
  {wall: '#FBE7CF', floor: '#D9BFA3', subject: '#DC4A2D', accent: '#2A8F9E'},
  {wall: '#D6EFE2', floor: '#A6CDB9', subject: '#0D8A80', accent: '#E8705A'},
  {wall: '#E7E0F8', floor: '#BDB3DD', subject: '#6D45CF', accent: '#E9A23B'},
  {wall: '#FADFDC', floor: '#DDB3B0', subject: '#34507E', accent: '#D9566C'},
  {wall: '#FAF0C8', floor: '#D5CBA4', subject: '#16833F', accent: '#4A7FD6'},
  {wall: '#DDEDF2', floor: '#AEC7D1', subject: '#C9700A', accent: '#34507E'},
];

/** A group that is not listed uses `drawLivingRoom`. */
const BACKDROPS_BY_GROUP_ID = new Map<Category['parentId'], BackdropRenderer>([
  ['plumbing', drawUtilityRoom],
  ['heating', drawUtilityRoom],
  ['appliances', drawUtilityRoom],
  ['carpentry', drawWorkshop],
  ['doors-windows', drawWorkshop],
  ['computers', drawStudy],
  ['tutoring', drawStudy],
  ['gardening', drawYard],
  ['construction', drawYard],
  ['moving', drawYard],
  ['vehicles', drawYard],
]);

const SPARKLE_PATH = 'M0-11Q2-2 11 0Q2 2 0 11Q-2 2-11 0Q-2-2 0-11Z';

function getIconPath(iconKey: string): string {
  const exportName = `mdi-${iconKey}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  return iconPaths[exportName as keyof typeof iconPaths];
}

/** Draws a 24-unit icon as an extruded cut-out that stands at the centre of the floor. */
function drawSubject(iconPath: string, color: string): string {
  const drawOutline = (outlineColor: string): string =>
    fillPath(iconPath, outlineColor) + strokePath(iconPath, outlineColor, 2.6);
  return drawGroup('translate(108 78) scale(7.5)', [
    drawRepeated(4, index =>
      translateElement(0.2 * (index + 1), 0.12 * (index + 1), drawOutline('#B7C3D6')),
    ),
    drawOutline(WHITE),
    fillPath(iconPath, color),
  ]);
}

/** Draws a 4:3 portfolio picture. Consecutive variant numbers have different palettes. */
export function drawScene(skill: Category, variantNumber: number): string {
  const random = new SimpleFaker({seed: variantNumber});
  const palette = PALETTES[variantNumber % PALETTES.length];
  const drawBackdrop = BACKDROPS_BY_GROUP_ID.get(skill.parentId) ?? drawLivingRoom;
  const backdropTransform = random.helpers.arrayElement([
    'scale(1)',
    `translate(${SCENE_WIDTH}) scale(-1 1)`,
  ]);
  return drawSvg(SCENE_WIDTH, SCENE_HEIGHT, [
    drawGroup(backdropTransform, drawBackdrop(palette)),
    drawEllipse(202, 256, 82, 10, SHADOW),
    drawSubject(getIconPath(skill.iconKey), palette.subject),
    translateElement(
      random.number.int({min: 135, max: 240}),
      52,
      fillPath(SPARKLE_PATH, SUN_COLOR) +
        drawGroup('translate(20 -14) scale(0.6)', [fillPath(SPARKLE_PATH, WHITE)]),
    ),
  ]);
}
