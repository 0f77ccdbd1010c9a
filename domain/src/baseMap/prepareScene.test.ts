import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAP_ORIGIN, toVertices } from '../../../test/support/api/baseMapFiles';
import { splitStreetLine } from '../addresses';
import { getBoundsAround, offsetPosition } from '../geography';
import { parseHouseLine } from './addressLabels';
import { cutTiles } from './cutTiles';
import { estimateLabelWidthPx } from './LabelLayout';
import { locateTowns } from './locateTowns';
import { prepareScene } from './prepareScene';
import { getScaleBar } from './scaleBar';
import { getZoom, listViewTileKeys } from './tileGrid';

const VIEW_SIZE_PX = 400;

function createFeature(kind, name, ...offsets) {
  return { kind, name, parts: [toVertices(offsets)] };
}

function createAddress(street, eastM, northM) {
  return { street, ...offsetPosition(MAP_ORIGIN, eastM, northM) };
}

function drawView({ features = [], addresses = [], towns = [], metersPerPixel = 1, obstacles }) {
  const tileKeys = listViewTileKeys(
    getBoundsAround(MAP_ORIGIN, (VIEW_SIZE_PX / 2) * metersPerPixel),
    getZoom(metersPerPixel, MAP_ORIGIN.lat),
  );
  const tiles = [...cutTiles(features)].filter(([tileKey]) => tileKeys.includes(tileKey));
  const view = {
    center: MAP_ORIGIN,
    metersPerPixel,
    width: VIEW_SIZE_PX,
    height: VIEW_SIZE_PX,
    marginPx: 0,
  };
  return prepareScene({ tiles, addresses, towns }, view, obstacles);
}

const listKeys = scene => scene.shapes.map(shape => shape.key);
const listTexts = scene => scene.labels.map(label => label.text);

function expectLabelNear(label, expected) {
  for (const [name, value] of Object.entries(expected))
    expect(Math.abs(label[name] - value), name).toBeLessThan(5);
}

/** The pixels that the text of `label` covers. */
function listPixels({ text, kind, x, y, angleDegrees }) {
  const halfLength = estimateLabelWidthPx(text, kind) / 2;
  const [cosine, sine] = [Math.cos, Math.sin].map(compute =>
    compute((angleDegrees * Math.PI) / 180),
  );
  const pixels = new Set();
  for (let along = -halfLength; along <= halfLength; along++) {
    for (let across = -4; across <= 4; across++)
      pixels.add(
        `${Math.floor(x + along * cosine - across * sine)} ${Math.floor(y + along * sine + across * cosine)}`,
      );
  }
  return [...pixels];
}

describe('with roads', () => {
  const street = createFeature('local_road', 'Canal St', [900, -900], [-900, 900]);

  it('draws water, then all casings, then the road surfaces by class', () => {
    const features = [
      createFeature('highway', 'I-89', [-500, 50], [500, 50]),
      street,
      createFeature(
        'water_area',
        'Mirror Lake',
        [-190, -190],
        [0, -190],
        [0, -60],
        [-190, -60],
        [-190, -190],
      ),
    ];
    const scene = drawView({ features });
    expect(listKeys(scene)).toEqual([
      'water_area',
      'local_road_casing',
      'highway_casing',
      'local_road',
      'highway',
    ]);
    expect(listTexts(scene)).toEqual(['I-89', 'Canal St', 'Mirror Lake']);
    expectLabelNear(scene.labels[2], { x: 105, y: 325, angleDegrees: 0 });
    expect(listKeys(drawView({ features, metersPerPixel: 300 }))).not.toContain(
      'local_road_casing',
    );
  });

  it('writes a name along the visible part of its road, never upside down', () => {
    const [label] = drawView({ features: [street] }).labels;
    expectLabelNear(label, { y: label.x, angleDegrees: 45 });
  });

  it('names a street whose segments are each too short for the name', () => {
    const features = [3, -2, 0, 2, -1, 1, -3].map(index =>
      createFeature(
        'local_road',
        'Washington Heights Ave',
        ...[
          [index * 30, 0],
          [index * 30 + 30, 0],
        ].sort(() => (index % 2 ? -1 : 1)),
      ),
    );
    expect(listTexts(drawView({ features }))).toEqual(['Washington Heights Ave']);
  });

  it('numbers a building once, only at street level, and below a marker that covers it', () => {
    const addresses = [createAddress('31 Canal St', 50, 50), createAddress('31 Canal St', 80, 50)];
    const listNumbers = options =>
      drawView({ features: [street], addresses, ...options }).labels.filter(
        label => label.kind === 'houseNumber',
      );
    expect(listNumbers()).toMatchObject([{ text: '31', addressIndex: 0 }]);
    expectLabelNear(listNumbers()[0], { x: 250, y: 160 });
    expect(listNumbers({ metersPerPixel: 2 })).toEqual([]);
    const markerBoxes = [{ x: 236, y: 136, width: 28, height: 28 }];
    expectLabelNear(listNumbers({ obstacles: { markerBoxes, controlBoxes: [] } })[0], {
      x: 250,
      y: 172,
    });
  });

  it('lets no two labels overlap, and none leave the view', () => {
    const offset = fc.tuple(
      fc.integer({ min: -260, max: 260 }),
      fc.integer({ min: -260, max: 260 }),
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(offset, offset), { minLength: 15, maxLength: 30 }),
        fc.array(offset, { minLength: 60, maxLength: 120 }),
        (lines, houses) => {
          const { labels } = drawView({
            features: lines.map((ends, index) =>
              createFeature('local_road', `Road ${index}`, ...ends),
            ),
            addresses: houses.map((house, index) => createAddress(`${index + 1} Elm St`, ...house)),
          });
          const pixels = labels.flatMap(listPixels);
          expect(labels).not.toEqual([]);
          expect(new Set(pixels).size).toBe(pixels.length);
          expect(
            pixels.filter(pixel =>
              pixel.split(' ').some(value => value < 0 || value >= VIEW_SIZE_PX),
            ),
          ).toEqual([]);
        },
      ),
      { numRuns: 20 },
    );
  });
});

describe('without roads', () => {
  it('writes a street name between its odd and even houses', () => {
    const addresses = Array.from({ length: 12 }, (_item, index) =>
      createAddress(`${index + 1} Onward St`, index % 2 ? 20 : -20, index * 15 - 80),
    );
    const scene = drawView({ addresses });
    expect(listKeys(scene)).toEqual(['addresses']);
    expect(scene.labels[0].text).toBe('Onward St');
    expectLabelNear(scene.labels[0], { x: 200, angleDegrees: -90 });
  });

  it('draws the grid when there are no addresses either', () => {
    expect(listKeys(drawView({}))).toEqual(['grid']);
  });
});

it('names towns at their built-up centers, from far out', () => {
  const createSamples = (municipalityName, count, getEastM) =>
    Array.from({ length: count }, (_item, index) => ({
      municipalityName,
      ...offsetPosition(MAP_ORIGIN, getEastM(index), 0),
    }));
  const towns = locateTowns(
    [
      ...createSamples('BARRE', 30, index => index),
      ...createSamples('BARRE', 20, index => 400 * index),
      ...createSamples('GRANITEVILLE', 3, () => -2_500),
    ],
    [
      { id: 'barre', name: 'Barre city', active: true, ...offsetPosition(MAP_ORIGIN, 3_000, 0) },
      { id: 'berlin', name: 'Berlin town', active: true, ...offsetPosition(MAP_ORIGIN, 0, 2_000) },
      { id: 'former', name: 'Former village', active: false, ...MAP_ORIGIN },
    ],
    name => (name === 'BARRE' ? 'barre' : null),
  );
  const scene = drawView({ towns, metersPerPixel: 20 });
  expect(listTexts(scene)).toEqual(['Barre city', 'Graniteville', 'Berlin town']);
  expectLabelNear(scene.labels[0], { x: 200, y: 200 });
  expect(listTexts(drawView({ towns }))).toEqual([]);
});

it.each([
  ['31 Onward St', '31', 'Onward St'],
  ['12 1/2 N Main St', '12 1/2', 'N Main St'],
  ['7B 2nd St', '7B', '2nd St'],
  ['Vacant Lot Rd', '', 'Vacant Lot Rd'],
])('reads the house number of "%s"', (line, number, streetName) => {
  expect(parseHouseLine(line)).toEqual({ number, streetName });
});

it.each(['12 Main St', '7 N Seminary St', '1200 Old Route 2', '5 E St', '9 Mc Kay Rd Apt 2'])(
  'the shortcut for the plain line "%s" agrees with the parser',
  line => {
    const { number, name } = splitStreetLine(line);
    expect(parseHouseLine(line)).toEqual({ number, streetName: name });
  },
);

it.each([
  [0.5, '100 ft', 61],
  [17, '5,000 ft', 90],
  [20, '1 mi', 80],
  [400, '20 mi', 80],
])('the scale bar at %d m a pixel is %s', (metersPerPixel, label, widthPx) => {
  expect(getScaleBar(metersPerPixel)).toEqual({ label, widthPx });
});
