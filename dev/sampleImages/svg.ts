export const WHITE = '#FFFFFF';
export const SHADOW = '#1B2A411F';
export const HIGHLIGHT = '#FFFFFF59';

export function drawSvg(width: number, height: number, elements: string[]): string {
  const attributes = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"`;
  return `<svg ${attributes} width="${width}" height="${height}">${elements.join('')}</svg>`;
}

export function drawGroup(transform: string, elements: string[]): string {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

export function drawRepeated(count: number, drawElement: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => drawElement(index)).join('');
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string): string {
  return drawEllipse(x, y, radius, radius, color);
}

export function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function translateElement(x: number, y: number, element: string): string {
  return drawGroup(`translate(${x} ${y})`, [element]);
}
