// A name is straight text on a nearly straight stretch of its line, as near to the middle of the
// visible part as there is room.
import { estimateLabelWidthPx, getReadingAngle, type LabelLayout } from './LabelLayout';
import { isInView, type MapLabel, type MapView, type ScreenPoint } from './mapScene';
import { FEATURE_KINDS, isWaterKind } from './tileGrid';
import type { NamedFeature } from './traceFeatures';

const SAMPLE_SPACING_PX = 8;
/** The width of the band around a label's axis in which its line must stay. */
const MAX_BEND_PX = { street: 6, water: 12 };
/** A name may overhang a line that has this fraction of its length. */
const MIN_LENGTH_RATIO = 0.7;
const MAX_ATTEMPTS_PER_RUN = 16;
const MIN_REPEAT_DISTANCE_PX = 380;
/** Moves a name from the shore into the water, which is on the right of a clockwise ring. */
const SHORE_OFFSET_PX = 10;
const MIN_LAKE_HEIGHT_PX = 20;

/** A stretch of a line inside the view, as evenly spaced points. */
interface Run {
  feature: NamedFeature;
  samples: ScreenPoint[];
}

function listRuns(feature: NamedFeature, points: number[], view: MapView): Run[] {
  const runs: Run[] = [];
  let samples: ScreenPoint[] = [];
  let offset = 0;
  for (let index = 2; index < points.length; index += 2) {
    const startX = points[index - 2]!;
    const startY = points[index - 1]!;
    const deltaX = points[index]! - startX;
    const deltaY = points[index + 1]! - startY;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    for (; offset < length; offset += SAMPLE_SPACING_PX) {
      const x = startX + (deltaX * offset) / length;
      const y = startY + (deltaY * offset) / length;
      if (isInView(view, x, y)) {
        if (samples.push({ x, y }) === 2) runs.push({ feature, samples });
      } else if (samples.length > 0) samples = [];
    }
    offset -= length;
  }
  return runs;
}

/** The label over the samples from `startIndex` to `endIndex`, or `null` where they bend. */
function fitLabel(
  { feature, samples }: Run,
  startIndex: number,
  endIndex: number,
): MapLabel | null {
  const start = samples[startIndex]!;
  const deltaX = samples[endIndex]!.x - start.x;
  const deltaY = samples[endIndex]!.y - start.y;
  const length = Math.hypot(deltaX, deltaY);
  if (length < 0.9 * (endIndex - startIndex) * SAMPLE_SPACING_PX) return null;
  let [minDeviation, maxDeviation] = [0, 0];
  for (let index = startIndex + 1; index < endIndex; index++) {
    const { x, y } = samples[index]!;
    const deviation = ((y - start.y) * deltaX - (x - start.x) * deltaY) / length;
    minDeviation = Math.min(minDeviation, deviation);
    maxDeviation = Math.max(maxDeviation, deviation);
  }
  const kind = isWaterKind(feature.kind) ? 'water' : 'street';
  if (maxDeviation - minDeviation > MAX_BEND_PX[kind]) return null;
  const offset =
    (minDeviation + maxDeviation) / 2 + (feature.kind === 'water_area' ? SHORE_OFFSET_PX : 0);
  return {
    kind,
    text: feature.name,
    x: start.x + deltaX / 2 - (offset * deltaY) / length,
    y: start.y + deltaY / 2 + (offset * deltaX) / length,
    angleDegrees: getReadingAngle(deltaX, deltaY),
  };
}

/** The positions for a name along `run`, from its middle outward. */
function* generateLineLabels(run: Run): Generator<MapLabel> {
  const stepCount = run.samples.length - 1;
  const labelSteps = estimateLabelWidthPx(run.feature.name, 'street') / SAMPLE_SPACING_PX;
  if (stepCount < labelSteps * MIN_LENGTH_RATIO) return;
  const span = Math.min(stepCount, Math.ceil(labelSteps));
  const slack = stepCount - span;
  const stride = Math.max(1, Math.ceil(slack / MAX_ATTEMPTS_PER_RUN));
  for (let attempt = 0; attempt <= MAX_ATTEMPTS_PER_RUN; attempt++) {
    const shift = Math.ceil(attempt / 2) * stride * (attempt % 2 === 1 ? 1 : -1);
    const startIndex = Math.floor(slack / 2) + shift;
    if (startIndex < 0 || startIndex > slack) return;
    const label = fitLabel(run, startIndex, startIndex + span);
    if (label) yield label;
  }
}

/** The visible intervals in which the horizontal line at `y` is inside the rings. */
function listWaterSpans(rings: number[][], y: number, view: MapView): [number, number][] {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let index = 2; index < ring.length; index += 2) {
      const startY = ring[index - 1]!;
      const endY = ring[index + 1]!;
      if (startY > y === endY > y) continue;
      const startX = ring[index - 2]!;
      crossings.push(startX + ((ring[index]! - startX) * (y - startY)) / (endY - startY));
    }
  }
  crossings.sort((left, right) => left - right);
  return crossings.flatMap((x, index): [number, number][] =>
    index % 2 === 1 ? [[Math.max(0, crossings[index - 1]!), Math.min(view.width, x)]] : [],
  );
}

/** Horizontal positions for the name of a water area that is wide enough to hold it. */
function* generateLakeLabels({ name, parts }: NamedFeature, view: MapView): Generator<MapLabel> {
  let [top, bottom] = [view.height, 0];
  for (const ring of parts) {
    for (let index = 1; index < ring.length; index += 2) {
      top = Math.max(0, Math.min(top, ring[index]!));
      bottom = Math.min(view.height, Math.max(bottom, ring[index]!));
    }
  }
  if (bottom - top < MIN_LAKE_HEIGHT_PX) return;
  const minWidth = estimateLabelWidthPx(name, 'water') * MIN_LENGTH_RATIO;
  for (const fraction of [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9]) {
    const y = top + (bottom - top) * fraction;
    for (const [left, right] of listWaterSpans(parts, y, view)) {
      const x = (left + right) / 2;
      const isWaterAt = (offsetY: number): boolean =>
        listWaterSpans(parts, y + offsetY, view).some(span => span[0] < x && x < span[1]);
      const halfHeight = MIN_LAKE_HEIGHT_PX / 2;
      if (right - left >= minWidth && isWaterAt(-halfHeight) && isWaterAt(halfHeight))
        yield { kind: 'water', text: name, x, y, angleDegrees: 0 };
    }
  }
}

/** Names the roads, by class and then by visible length, and after them the water. */
export function placeFeatureLabels(
  layout: LabelLayout,
  features: NamedFeature[],
  view: MapView,
): void {
  const labelsByText = new Map<string, MapLabel[]>();

  function placeLabels(candidates: Iterable<MapLabel>): void {
    for (const label of candidates) {
      const placedLabels = labelsByText.get(label.text) ?? [];
      const isRepeat = placedLabels.some(
        ({ x, y }) => Math.hypot(x - label.x, y - label.y) < MIN_REPEAT_DISTANCE_PX,
      );
      if (isRepeat || !layout.placeLabel(label)) continue;
      labelsByText.set(label.text, [...placedLabels, label]);
      return;
    }
  }

  const getRank = ({ feature }: Run): number => FEATURE_KINDS.indexOf(feature.kind);
  const runs = features
    .flatMap(feature => feature.parts.flatMap(points => listRuns(feature, points, view)))
    .sort(
      (left, right) => getRank(right) - getRank(left) || right.samples.length - left.samples.length,
    );
  const isShore = (run: Run): boolean => run.feature.kind === 'water_area';
  for (const run of runs) if (!isShore(run)) placeLabels(generateLineLabels(run));
  for (const feature of features)
    if (feature.kind === 'water_area') placeLabels(generateLakeLabels(feature, view));
  for (const run of runs) if (isShore(run)) placeLabels(generateLineLabels(run));
}
