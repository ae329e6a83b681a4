import type {Category} from '@havali/domain';
import {drawCar, drawFacade, drawGarden, drawMovingTruck} from './outdoorScenes';
import {
  drawCooledRoom,
  drawLitRoom,
  drawLivingRoom,
  drawMusicRoom,
  drawPartyRoom,
  drawPetRoom,
  drawRadiatorRoom,
  drawSalon,
  drawSewingRoom,
  drawStudy,
} from './roomScenes';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  drawLighting,
  type Palette,
  type SceneRenderer,
} from './surfaces';
import {drawGroup, drawSvg} from './svg';
import {
  drawBathroom,
  drawEntrance,
  drawHeatingRoom,
  drawKitchen,
  drawLaundry,
  drawWaterHeater,
} from './utilityScenes';

const PALETTES: Palette[] = [
  {wall: '#E9E2D6', floor: '#C9A67E', furniture: '#4F7361', accent: '#C8553D'},
  {wall: '#DCE4E8', floor: '#B9A48C', furniture: '#B98350', accent: '#3F7F8C'},
  {wall: '#EBDDD6', floor: '#D2B48F', furniture: '#8CA7BE', accent: '#D9A441'},
  {wall: '#DDE5DA', floor: '#A98363', furniture: '#34465E', accent: '#D98B5F'},
  {wall: '#E4E1E8', floor: '#CDBBA2', furniture: '#7A5844', accent: '#7C9A7E'},
  {wall: '#EFE5CF', floor: '#B58E68', furniture: '#3F7C80', accent: '#B9625B'},
  {wall: '#D9DEE4', floor: '#D6C3A5', furniture: '#6B7280', accent: '#C99A3C'},
];

/** A group that is not listed uses `drawLivingRoom`. */
const SCENES_BY_GROUP_ID = new Map<Category['parentId'], SceneRenderer[]>([
  ['appliances', [drawLaundry, drawKitchen]],
  ['beauty', [drawSalon]],
  ['building-services', [drawFacade, drawEntrance]],
  ['carpentry', [drawKitchen, drawStudy]],
  ['cleaning', [drawLivingRoom, drawKitchen, drawBathroom]],
  ['computers', [drawStudy]],
  ['construction', [drawFacade, drawBathroom, drawKitchen]],
  ['cooling', [drawCooledRoom]],
  ['doors-windows', [drawEntrance]],
  ['electrical', [drawLitRoom, drawEntrance]],
  ['events', [drawPartyRoom]],
  ['gardening', [drawGarden]],
  ['heating', [drawHeatingRoom, drawWaterHeater, drawRadiatorRoom]],
  ['moving', [drawMovingTruck, drawLivingRoom]],
  ['music', [drawMusicRoom]],
  ['pest-control', [drawKitchen, drawGarden]],
  ['pets', [drawPetRoom]],
  ['plumbing', [drawBathroom, drawKitchen, drawHeatingRoom]],
  ['security', [drawEntrance]],
  ['sewing', [drawSewingRoom]],
  ['tutoring', [drawStudy]],
  ['vehicles', [drawCar]],
]);

/** Draws a 4:3 picture of finished work. Consecutive variant numbers have different palettes. */
export function drawScene(skill: Category, variantNumber: number): string {
  const renderers = SCENES_BY_GROUP_ID.get(skill.parentId) ?? [drawLivingRoom];
  const drawElements = renderers[variantNumber % renderers.length];
  const isMirrored = Math.floor(variantNumber / renderers.length) % 2 === 1;
  return drawSvg(SCENE_WIDTH, SCENE_HEIGHT, [
    drawGroup(isMirrored ? `translate(${SCENE_WIDTH}) scale(-1 1)` : 'scale(1)', [
      ...drawElements(PALETTES[variantNumber % PALETTES.length]),
      drawLighting(),
    ]),
  ]);
}
