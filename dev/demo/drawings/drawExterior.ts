import type { Designation } from '@aftermark/domain';
import type { RandomGenerator } from '../../../test/support/data/random';
import {
  drawDebris,
  drawEllipse,
  drawGradientBand,
  drawPolygon,
  drawRectangle,
  drawWindow,
  repeatShape,
  rotateShape,
  SCENE_WIDTH,
} from './shapes';

const SIDING_COLORS = [
  '#efe7d2',
  '#e8cf8a',
  '#9fb8c9',
  '#b5533f',
  '#a9b99a',
  '#f3f1ec',
  '#7d93a8',
  '#d9b48f',
];
const ROOF_COLORS = ['#4a4f57', '#5d4a40', '#3f4b48', '#6b3f36'];
const DOOR_COLORS = ['#7f2a26', '#27435f', '#2f4f3a', '#4b3526'];
const FOLIAGE_COLORS = ['#47683f', '#587a45', '#3c5c3c', '#6a8a4c'];
const SKY_COLORS = ['#7fa6cc', '#8e9dad', '#6f9fd0', '#a2adb8'];
const GROUND_Y = 470;
const WATER_LINE_Y: Record<Designation, number> = {
  affected: 458,
  minor: 432,
  major: 385,
  destroyed: 300,
};
const FLOOD_Y: Record<Designation, number> = {
  affected: 540,
  minor: 474,
  major: 440,
  destroyed: 450,
};
const PLANK_COUNTS: Record<Designation, number> = {
  affected: 1,
  minor: 4,
  major: 10,
  destroyed: 46,
};

function drawTree(random: RandomGenerator, x: number): string {
  const crownY = random.getInteger(190, 280);
  const crown = repeatShape(22, () => {
    const radius = random.getInteger(24, 46);
    return drawEllipse(
      x + random.getGaussian(34),
      crownY + random.getGaussian(42),
      radius,
      radius * 0.85,
      random.pickItem(FOLIAGE_COLORS),
    );
  });
  return drawRectangle(x - 9, crownY, 18, 440 - crownY, '#4d3b2c') + crown;
}

function drawBackground(random: RandomGenerator): string {
  return [
    drawGradientBand(0, random.pickItem(SKY_COLORS), '#ffffff'),
    repeatShape(12, () =>
      drawEllipse(
        random.getInteger(0, SCENE_WIDTH),
        random.getInteger(20, 170),
        random.getInteger(60, 150),
        random.getInteger(14, 28),
        '#fff',
        0.3,
      ),
    ),
    repeatShape(4, index =>
      drawEllipse(index * 270, 420, 260, random.getInteger(90, 170), '#6f8c82', 0.7),
    ),
    drawGradientBand(410, '#7d9655', '#4f6a38'),
    drawTree(random, random.getInteger(30, 140)),
    drawTree(random, random.getInteger(660, 780)),
  ].join('');
}

function drawRoof(random: RandomGenerator, sidingColor: string): string {
  const roofColor = random.pickItem(ROOF_COLORS);
  const chimney = drawRectangle(490, 125, 34, 110, '#8c4f3d');
  if (random.getFraction() < 0.5) {
    const shingleRows = repeatShape(7, row =>
      drawRectangle(226 - row * 8, 172 + row * 15, 348 + row * 16, 2, '#000', 0.18),
    );
    return (
      chimney +
      drawPolygon('235,158 565,158 628,280 172,280', roofColor) +
      shingleRows +
      drawRectangle(170, 276, 460, 8, '#f4f1ea')
    );
  }
  return [
    chimney,
    drawPolygon('400,96 632,282 168,282', roofColor),
    drawPolygon('400,114 610,282 190,282', '#f4f1ea'),
    drawPolygon('400,126 596,284 204,284', sidingColor),
    drawWindow(376, 190, 48, 60, '#4f6678'),
  ].join('');
}

function drawHouse(random: RandomGenerator, designation: Designation): string {
  const sidingColor = random.pickItem(SIDING_COLORS);
  const waterLineY = WATER_LINE_Y[designation];
  const doorIndex = random.getInteger(0, 2);
  const glassColor = designation === 'destroyed' ? '#1f2328' : '#4f6678';
  const house = [
    drawRectangle(200, 280, 400, GROUND_Y - 280, sidingColor),
    repeatShape(13, row => drawRectangle(200, 292 + row * 12, 400, 1.5, '#000', 0.12)),
    drawRectangle(200, 280, 400, 16, '#000', 0.16),
    drawRectangle(196, 448, 408, 22, '#8d8b86'),
    drawRoof(random, sidingColor),
    repeatShape(3, index => {
      const x = 240 + index * 128;
      if (index !== doorIndex) return drawWindow(x, 320, 64, 80, glassColor);
      return (
        drawRectangle(x - 4, 318, 72, 130, '#f4f1ea') +
        drawRectangle(x + 3, 325, 58, 123, random.pickItem(DOOR_COLORS)) +
        drawRectangle(x + 15, 338, 34, 30, glassColor)
      );
    }),
    drawRectangle(200, waterLineY, 400, GROUND_Y - waterLineY, '#5c4326', 0.42),
    drawRectangle(200, waterLineY, 400, 3, '#3f2c16', 0.6),
  ].join('');
  if (designation !== 'destroyed') return house;
  const breach = drawPolygon(
    '430,230 500,205 545,262 600,275 600,450 455,450 478,385 425,340 452,290',
    '#26201b',
  );
  const studs = repeatShape(5, index =>
    rotateShape(
      drawRectangle(465 + index * 28, 255, 8, 200, '#a88660'),
      random.getGaussian(7),
      520,
      450,
    ),
  );
  return rotateShape(house + breach + studs, random.getInteger(7, 13), 200, GROUND_Y);
}

export function drawExterior(random: RandomGenerator, designation: Designation): string {
  const floodY = FLOOD_Y[designation];
  return [
    drawBackground(random),
    `<g transform="translate(${random.getInteger(-40, 40)} 0)">${drawHouse(random, designation)}</g>`,
    drawGradientBand(floodY, '#a08a66', '#66533a', 0.96),
    repeatShape(36, () =>
      drawEllipse(
        random.getInteger(0, SCENE_WIDTH),
        random.getInteger(floodY + 4, 600),
        random.getInteger(20, 80),
        1.6,
        '#e9e2d0',
        0.35,
      ),
    ),
    drawDebris(random, PLANK_COUNTS[designation], floodY - 12, floodY + 50),
  ].join('');
}
