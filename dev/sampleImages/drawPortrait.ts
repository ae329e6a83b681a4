import {SimpleFaker} from '@faker-js/faker';
import type {Gender} from './sampleKeys';
import {
  HIGHLIGHT,
  SHADOW,
  WHITE,
  drawCircle,
  drawSvg,
  drawEllipse,
  drawGroup,
  drawRectangle,
  fillPath,
  strokePath,
} from './svg';

const PORTRAIT_SIZE = 200;
const EYE_COLOR = '#2A2024';
const LIP_COLOR = '#B9544F';
const SKIN_SHADOW = '#8A43202E';
const BLUSH = '#E8645A2E';

const SKIN_COLORS = ['#F7D4B5', '#F0C29B', '#E8B388', '#DBA173', '#C98C5E'];
const HAIR_COLORS = ['#2B2120', '#1E1C24', '#3D2B22', '#563A28', '#3A3A42', '#777A85'];
const CLOTHING_COLORS = [
  '#1F5FB4',
  '#19744A',
  '#B8522A',
  '#4F4A9A',
  '#0D7F80',
  '#34435E',
  '#9C3548',
  '#C48A1C',
];
const HEADSCARF_COLORS = [
  '#E2738A',
  '#3E9FB5',
  '#8B6FD0',
  '#E9A23B',
  '#5AA86F',
  '#27375C',
  '#D2603F',
  '#5C8FE0',
];
const BACKGROUND_COLORS = ['#CFE5FD', '#FDE6C2', '#D3F0DC', '#E6DEFC', '#FCDDDC', '#CFEFEF'];

const FACE_PATH = 'M64 84Q64 46 100 46T136 84V98Q136 122 120 132Q100 145 80 132Q64 122 64 98Z';
const MOUSTACHE_PATH = 'M82 118Q85 107 100 110Q115 107 118 118Q109 114 100 115Q91 114 82 118Z';
const BEARD_PATH =
  'M63 92H67Q69 110 80 113Q89 106 100 109Q111 106 120 113Q131 110 133 92H137Q140 146 100 147Q60 146 63 92Z';
const GOATEE_PATH = 'M81 119Q82 107 100 109Q118 107 119 119Q120 143 100 144Q80 143 81 119Z';
const HAIR_PATHS = [
  'M62 92Q52 36 100 35Q148 36 138 92H134Q133 72 126 63Q100 70 74 63Q67 72 66 92Z',
  'M62 92Q52 52 72 44Q82 28 112 33Q149 38 138 92H134Q132 70 122 59Q100 74 72 68Q67 78 66 92Z',
  'M62 92Q55 62 64 48Q62 34 78 33Q104 20 126 36Q147 46 138 92H134Q134 70 125 61Q100 55 76 62Q66 70 66 92Z',
  'M62 92Q53 78 58 66Q52 50 68 44Q72 30 88 33Q100 24 113 33Q129 30 133 45Q148 51 142 66Q147 78 138 92H134L130 68Q120 71 114 63Q106 70 98 63Q89 70 83 63Q77 70 70 68L66 92Z',
  'M62 92Q57 64 74 53Q73 72 66 92ZM138 92Q143 64 126 53Q127 72 134 92Z',
];

interface PortraitColors {
  skin: string;
  hair: string;
  clothing: string;
}

/** Draws `elements` and their reflection in the face's vertical axis. */
function drawSymmetric(...elements: string[]): string {
  return elements.join('') + drawGroup(`translate(${PORTRAIT_SIZE}) scale(-1 1)`, elements);
}

function drawEyesAndNose(hairColor: string, eyebrowWidth: number): string {
  return (
    drawSymmetric(
      drawEllipse(77, 104, 7, 4.5, BLUSH),
      strokePath('M77 81Q84 76 92 79.5', hairColor, eyebrowWidth),
      drawEllipse(85, 91, 3.4, 4, EYE_COLOR),
    ) +
    drawCircle(86.2, 89.6, 1.1, WHITE) +
    drawCircle(116.2, 89.6, 1.1, WHITE) +
    strokePath('M95.5 103Q100 107.5 104.5 103', '#8A432066', 2.4)
  );
}

function drawSmile(random: SimpleFaker): string {
  const openSmilePath = 'M89 118Q100 120 111 118Q108 127 100 127T89 118Z';
  return random.helpers.arrayElement([
    strokePath(openSmilePath, LIP_COLOR, 3.4) + fillPath(openSmilePath, WHITE),
    strokePath('M90 119Q100 128 110 119', LIP_COLOR, 3),
  ]);
}

function drawGlasses(random: SimpleFaker): string {
  const lensPath = random.helpers.arrayElement([
    'M74 91a11 10.5 0 1 0 22 0a11 10.5 0 1 0-22 0',
    'M76 83H93Q96 83 96 87Q96 100 87 100H82Q73 100 73 87Q73 83 76 83',
  ]);
  return drawSymmetric(
    fillPath(lensPath, '#FFFFFF2E'),
    strokePath(`${lensPath}M73 88L65 86M96 89Q98 87.5 100 87.5`, '#2F3747', 2.2),
  );
}

function drawCap({hair, clothing}: PortraitColors): string {
  const brimPath = 'M55 73Q100 50 145 73Q146 78 138 76Q100 66 62 76Q54 78 55 73Z';
  return [
    drawSymmetric(fillPath('M61 72H71L66 93H62Z', hair)),
    fillPath('M61 70Q59 31 100 31T139 70Q100 60 61 70Z', clothing),
    drawRectangle(92, 43, 16, 10, HIGHLIGHT, 3),
    fillPath(brimPath, clothing),
    fillPath(brimPath, '#00000038'),
  ].join('');
}

function drawFacialHair(random: SimpleFaker, {hair, skin}: PortraitColors): string {
  const mouthArea = fillPath('M85 118Q100 112 115 118Q114 131 100 131T85 118Z', skin);
  const moustache = fillPath(MOUSTACHE_PATH, hair);
  return random.helpers.weightedArrayElement([
    {weight: 4, value: fillPath(BEARD_PATH, hair) + mouthArea + moustache},
    {weight: 1, value: fillPath(GOATEE_PATH, hair) + mouthArea + moustache},
    {weight: 2, value: moustache},
    {weight: 2, value: ''},
  ]);
}

function drawClothingDetail(random: SimpleFaker): string {
  const overallsColor = '#22304A';
  return random.helpers.arrayElement([
    strokePath('M82 150Q100 176 118 150', HIGHLIGHT, 5),
    drawSymmetric(fillPath('M85 144L100 163L86 172L75 151Z', '#F4F7FB')) +
      drawCircle(100, 176, 2, WHITE) +
      drawCircle(100, 188, 2, WHITE),
    drawRectangle(66, 180, 68, 24, overallsColor, 4) +
      drawSymmetric(
        fillPath('M60 154L72 151L79 184H67Z', overallsColor),
        drawCircle(74, 186, 3, '#F5C65B'),
      ),
  ]);
}

function drawMan(random: SimpleFaker, colors: PortraitColors): string[] {
  const {skin, hair} = colors;
  return [
    fillPath('M85 126H115V150Q111 163 100 163T85 150Z', skin),
    fillPath('M85 126H115V141Q100 152 85 141Z', SKIN_SHADOW),
    drawClothingDetail(random),
    drawSymmetric(drawEllipse(62, 96, 7, 9, skin), drawEllipse(61, 96, 2.5, 4.5, SKIN_SHADOW)),
    fillPath(FACE_PATH, skin),
    drawEyesAndNose(hair, 3.6),
    drawFacialHair(random, colors),
    random.datatype.boolean(0.3)
      ? drawCap(colors)
      : fillPath(random.helpers.arrayElement(HAIR_PATHS), hair),
  ];
}

function drawWoman(random: SimpleFaker, {skin, hair}: PortraitColors): string[] {
  const headscarfColor = random.helpers.arrayElement(HEADSCARF_COLORS);
  const drapePath = random.helpers.arrayElement([
    'M62 130Q50 152 58 162Q78 186 100 192Q122 186 142 162Q150 152 138 130Z',
    'M64 130Q54 152 66 164Q88 180 112 174L118 200H144L138 160Q146 148 136 130Z',
    'M66 132Q72 156 94 162Q78 178 80 198Q98 188 100 170Q104 188 122 195Q122 176 106 162Q128 156 134 132Z',
  ]);
  const hairline = random.helpers.arrayElement([
    fillPath('M63 90Q60 45 100 45T137 90Q128 68 100 58Q72 68 63 90Z', hair),
    fillPath('M63 90Q60 45 100 45T137 90Q130 70 116 60Q96 74 70 74Q65 80 63 90Z', hair),
    fillPath('M63 88Q61 45 100 45T137 88Q128 63 100 63T63 88Z', '#F4F1EC'),
  ]);
  return [
    fillPath(drapePath, headscarfColor),
    fillPath('M51 92Q49 31 100 31T149 92Q149 154 100 160Q51 154 51 92Z', headscarfColor),
    fillPath('M59 92Q57 41 100 41T141 92Q141 140 100 148Q59 140 59 92Z', SHADOW),
    strokePath('M70 142Q100 168 134 136M62 58Q70 42 86 37', HIGHLIGHT, 2.4),
    fillPath(FACE_PATH, skin),
    hairline,
    drawEyesAndNose(hair, 2.4),
    drawSymmetric(strokePath('M83 88.5L79 87', EYE_COLOR, 1.8)),
  ];
}

export function drawPortrait(gender: Gender, variantNumber: number): string {
  const random = new SimpleFaker({seed: variantNumber});
  const colors = {
    skin: random.helpers.arrayElement(SKIN_COLORS),
    hair: random.helpers.arrayElement(HAIR_COLORS),
    clothing: random.helpers.arrayElement(CLOTHING_COLORS),
  };
  const backgroundColor = random.helpers.arrayElement(BACKGROUND_COLORS);
  return drawSvg(PORTRAIT_SIZE, PORTRAIT_SIZE, [
    drawRectangle(0, 0, PORTRAIT_SIZE, PORTRAIT_SIZE, backgroundColor),
    drawCircle(100, 104, 80, HIGHLIGHT),
    fillPath('M26 200Q28 162 60 154L85 147H115L140 154Q172 162 174 200Z', colors.clothing),
    ...(gender === 'female' ? drawWoman(random, colors) : drawMan(random, colors)),
    drawSmile(random),
    random.datatype.boolean(0.25) ? drawGlasses(random) : '',
  ]);
}
