import {
  DARK_WOOD_COLOR,
  METAL_COLOR,
  SKY_COLOR,
  SUN_COLOR,
  WOOD_COLOR,
  drawBooks,
  drawBottles,
  drawMug,
  drawPendantLamp,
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

function drawRoom({wall, floor, accent}: Palette): string[] {
  return [
    drawWall(wall),
    drawFloor(floor),
    translateElement(68, 52, drawWindow()),
    drawRepeated(2, index => drawPanel(10 + index * 96, 42, 20, 172, accent, 4)),
    strokePath('M4 42H132', DARK_COLOR, 3),
    fillPath('M110 252H340L376 290H74Z', '#9C3D3A'),
    strokePath('M116 257H334L360 285H90Z', '#EBD3A8', 2),
    drawEllipse(225, 271, 44, 7, '#EBD3A8'),
  ];
}

function drawTable(): string {
  return (
    strokePath('M158 184L152 256M332 184L338 256', DARK_WOOD_COLOR, 7) +
    drawPanel(140, 176, 210, 10, WOOD_COLOR)
  );
}

export function drawLivingRoom(palette: Palette): string[] {
  const {furniture, accent} = palette;
  return [
    ...drawRoom(palette),
    drawRepeated(2, index =>
      translateElement(
        index * 62,
        0,
        drawPanel(180, 88, 48, 52, WHITE) +
          fillPath('M186 134L200 106L210 122L215 114L222 134Z', accent),
      ),
    ),
    strokePath('M152 240V254M318 240V254', DARK_WOOD_COLOR, 6),
    drawPanel(148, 160, 174, 80, furniture, 14),
    drawRepeated(2, index => drawRectangle(160 + index * 76, 206, 74, 20, HIGHLIGHT, 6)),
    drawRepeated(2, index => drawPanel(134 + index * 178, 190, 24, 54, furniture, 10)),
    drawPanel(168, 176, 32, 30, accent, 7),
    drawPanel(270, 176, 32, 30, WHITE, 7),
    translateElement(370, 250, drawPottedPlant(WHITE)),
  ];
}

export function drawCooledRoom(palette: Palette): string[] {
  return [
    ...drawLivingRoom(palette),
    drawRectangle(296, 48, 104, 8, WHITE),
    drawPanel(170, 36, 130, 40, WHITE, 9),
    strokePath('M180 66H290', METAL_COLOR, 3),
    drawCircle(286, 48, 2.5, '#3E9B62'),
  ];
}

export function drawRadiatorRoom(palette: Palette): string[] {
  return [
    ...drawRoom(palette),
    strokePath('M156 232V154H172M372 232V210H356', METAL_COLOR, 5),
    drawRepeated(12, index => drawPanel(170 + index * 16, 140, 14, 80, WHITE, 6)),
    translateElement(264, 104, drawShelf(drawBooks(1))),
  ];
}

export function drawLitRoom(palette: Palette): string[] {
  return [
    ...drawLivingRoom(palette),
    drawRepeated(3, index => translateElement(175 + index * 60, 0, drawPendantLamp(DARK_COLOR))),
    drawPanel(344, 120, 16, 16, WHITE),
  ];
}

export function drawPetRoom(palette: Palette): string[] {
  return [
    ...drawLivingRoom(palette),
    strokePath('M246 206Q270 208 262 184', '#E39A4B', 6),
    drawEllipse(234, 194, 16, 18, '#E39A4B'),
    fillPath('M220 154L229 161H239L248 154V170Q248 182 234 182T220 170Z', '#F0B068'),
    drawRepeated(2, index => drawCircle(229 + index * 10, 169, 1.8, DARK_COLOR)),
  ];
}

export function drawStudy(palette: Palette): string[] {
  return [
    ...drawRoom(palette),
    translateElement(200, 80, drawShelf(drawBooks(0))),
    translateElement(320, 96, drawShelf(drawBooks(2))),
    drawTable(),
    drawRectangle(200, 116, 82, 56, DARK_COLOR, 4),
    drawRectangle(205, 121, 72, 45, SKY_COLOR),
    drawRectangle(190, 171, 102, 5, STEEL_COLOR, 2),
    translateElement(316, 176, drawMug(WHITE)),
    strokePath('M240 226V258M218 262H262', DARK_COLOR, 5),
    drawPanel(212, 182, 56, 48, palette.furniture, 12),
  ];
}

export function drawMusicRoom(palette: Palette): string[] {
  return [
    ...drawRoom(palette),
    drawPanel(160, 108, 184, 138, DARK_COLOR, 5),
    drawRectangle(226, 126, 52, 36, WHITE),
    drawRepeated(4, index => strokePath(`M231 ${134 + index * 7}h42`, STEEL_COLOR, 1)),
    drawRectangle(166, 172, 172, 18, WHITE),
    drawRepeated(18, index => drawRectangle(172 + index * 9.2, 172, 4, 11, DARK_COLOR)),
    strokePath('M220 228V264M284 228V264', DARK_WOOD_COLOR, 6),
    drawPanel(210, 216, 84, 16, palette.accent, 6),
    drawGroup('translate(316 108) scale(0.5)', [drawPottedPlant(WHITE)]),
  ];
}

export function drawSalon(palette: Palette): string[] {
  return [
    ...drawRoom(palette),
    drawPanel(184, 52, 122, 116, WHITE, 8),
    drawRectangle(202, 60, 86, 100, GLASS_COLOR, 4),
    drawRepeated(8, index =>
      drawCircle(193 + (index % 2) * 104, 70 + Math.floor(index / 2) * 27, 5, SUN_COLOR),
    ),
    drawTable(),
    drawGroup('translate(322 176) scale(0.7)', [drawBottles()]),
    drawPanel(216, 212, 58, 48, palette.furniture, 14),
  ];
}

export function drawPartyRoom(palette: Palette): string[] {
  const colors = [palette.accent, SUN_COLOR, palette.furniture];
  return [
    ...drawRoom(palette),
    drawRepeated(13, index =>
      drawGroup(`translate(250 160) rotate(${index * 15 - 90})`, [
        drawCircle(0, -100, 16, colors[index % colors.length]),
      ]),
    ),
    drawTable(),
    drawPanel(138, 174, 214, 44, WHITE),
    drawRepeated(3, index =>
      drawPanel(214 + index * 11, 154 - index * 19, 72 - index * 22, 19, colors[index], 4),
    ),
  ];
}

export function drawSewingRoom(palette: Palette): string[] {
  const colors = [palette.furniture, WHITE, palette.accent];
  return [
    ...drawRoom(palette),
    strokePath('M150 250V70H370V250', DARK_COLOR, 4),
    drawRepeated(3, index =>
      translateElement(
        194 + index * 66,
        70,
        strokePath('M0 0V10L-18 20H18L0 10', DARK_WOOD_COLOR, 2) +
          fillPath(
            'M-8 16Q0 26 8 16L26 26L21 44L15 41L12 62L30 146H-30L-12 62L-15 41L-21 44L-26 26Z',
            colors[index],
          ) +
          drawRectangle(-13, 60, 26, 6, SHADOW),
      ),
    ),
  ];
}
