import type { RandomGenerator } from '../../../test/support/data/random';

export const SCENE_WIDTH = 800;
export const SCENE_HEIGHT = 600;

const LUMBER_COLORS = ['#8a6a48', '#a88660', '#6b5138', '#c2a67e', '#d8d2c4'];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join('');
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  opacity = 1,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawPolygon(points: string, fill: string, opacity = 1): string {
  return `<polygon points="${points}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;
}

export function rotateShape(shape: string, degrees: number, x: number, y: number): string {
  return `<g transform="rotate(${degrees} ${x} ${y})">${shape}</g>`;
}

/** A full-width band from `y` to the bottom edge. */
export function drawGradientBand(
  y: number,
  topColor: string,
  bottomColor: string,
  opacity = 1,
): string {
  const id = `gradient${topColor.slice(1)}`;
  const stops = `<stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>`;
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
  return gradient + drawRectangle(0, y, SCENE_WIDTH, SCENE_HEIGHT - y, `url(#${id})`, opacity);
}

export function drawWindow(
  x: number,
  y: number,
  width: number,
  height: number,
  glassColor: string,
): string {
  return [
    drawRectangle(x - 5, y - 5, width + 10, height + 12, '#f4f1ea'),
    drawRectangle(x, y, width, height, glassColor),
    drawPolygon(`${x},${y} ${x + width * 0.7},${y} ${x},${y + height * 0.7}`, '#fff', 0.16),
    drawRectangle(x + width / 2 - 1.5, y, 3, height, '#f4f1ea'),
    drawRectangle(x, y + height / 2 - 2, width, 4, '#f4f1ea'),
  ].join('');
}

export function drawDebris(
  random: RandomGenerator,
  plankCount: number,
  minimumY: number,
  maximumY: number,
): string {
  return repeatShape(plankCount, () => {
    const x = 370 + random.getGaussian(150);
    const y = random.getInteger(minimumY, maximumY);
    const plank = drawRectangle(
      x,
      y,
      random.getInteger(40, 120),
      random.getInteger(5, 11),
      random.pickItem(LUMBER_COLORS),
    );
    return rotateShape(plank, random.getGaussian(4 + plankCount / 2), x, y);
  });
}
