import type { Designation } from '@aftermark/domain';
import type { RandomGenerator } from '../../../test/support/data/random';
import {
  drawDebris,
  drawEllipse,
  drawGradientBand,
  drawRectangle,
  drawWindow,
  repeatShape,
  SCENE_WIDTH,
} from './shapes';

const WALL_COLORS = ['#cfe0d8', '#efe6cf', '#d5dfea', '#e8d5c6'];
const FLOOR_Y = 480;
const OUTLET_Y = 380;
const WATER_LINE_Y: Record<Designation, number> = {
  affected: 472,
  minor: 440,
  major: 300,
  destroyed: 50,
};

function drawOutlet(x: number): string {
  const slots = repeatShape(4, index =>
    drawRectangle(x + 8 + (index % 2) * 9, OUTLET_Y + 8 + Math.floor(index / 2) * 18, 3, 9, '#333'),
  );
  return drawRectangle(x, OUTLET_Y, 28, 44, '#fbfaf6') + slots;
}

function drawTapeMeasure(x: number): string {
  const marks = repeatShape(38, index =>
    drawRectangle(x, FLOOR_Y - index * 12, index % 4 === 0 ? 14 : 7, 2, '#222'),
  );
  return drawRectangle(x, 24, 22, FLOOR_Y - 14, '#f5c518') + marks;
}

/** A wall with a water line, beside an outlet and a tape measure. */
export function drawInterior(random: RandomGenerator, designation: Designation): string {
  const waterLineY = WATER_LINE_Y[designation];
  const stainHeight = FLOOR_Y - waterLineY;
  return [
    drawGradientBand(0, random.pickItem(WALL_COLORS), '#b9b6a8'),
    drawWindow(random.getInteger(90, 180), 80, 170, 190, '#a9c7de'),
    drawOutlet(random.getInteger(560, 640)),
    drawRectangle(0, FLOOR_Y - 22, SCENE_WIDTH, 22, '#f4f1ea'),
    drawRectangle(0, waterLineY, SCENE_WIDTH, stainHeight, '#6a4c26', 0.45),
    repeatShape(40, index =>
      drawEllipse(index * 21, waterLineY + random.getGaussian(1.5), 22, 3, '#43300f', 0.55),
    ),
    repeatShape(stainHeight, () =>
      drawEllipse(
        random.getInteger(0, SCENE_WIDTH),
        random.getInteger(waterLineY, FLOOR_Y),
        random.getInteger(2, 7),
        random.getInteger(2, 6),
        '#33301f',
        0.25,
      ),
    ),
    drawGradientBand(FLOOR_Y, '#6d5236', '#43311f'),
    repeatShape(7, () =>
      drawEllipse(
        random.getInteger(0, SCENE_WIDTH),
        random.getInteger(510, 590),
        random.getInteger(60, 150),
        12,
        '#b3a07c',
        0.4,
      ),
    ),
    drawDebris(random, Math.round(stainHeight / 30), 495, 570),
    drawTapeMeasure(random.getInteger(430, 490)),
  ].join('');
}
