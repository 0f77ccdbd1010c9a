import {
  getMetersPerPixel,
  LABEL_HALO_WIDTH_PX,
  LABEL_STYLES,
  prepareScene,
  type MapColors,
  type MapContent,
  type MapLabel,
  type MapShape,
  type ScreenBox,
} from '@aftermark/domain';
import { CircleMarker, DomUtil, Layer, type Map as LeafletMap } from 'leaflet';

const MARGIN_PX = 160;
/** More dots would leave no room for names, which then lie over them. */
const MAX_AVOIDED_DOT_COUNT = 400;
const REDRAW_EVENTS = 'moveend layeradd layerremove';
/** Leaflet's tiles are at 200, its vector layers at 400 and its markers at 600. */
const Z_INDEXES = { belowTiles: '100', belowMarkers: '500' };

function drawShapes(
  context: CanvasRenderingContext2D,
  shapes: MapShape[],
  colors: MapColors,
): void {
  for (const { path, color, isFilled, strokeWidth, dashes = [] } of shapes) {
    const outline = new Path2D(path);
    context.fillStyle = context.strokeStyle = colors[color];
    if (isFilled) context.fill(outline);
    if (strokeWidth === 0) continue;
    context.lineWidth = strokeWidth;
    context.setLineDash(dashes);
    context.stroke(outline);
  }
}

function drawLabels(
  context: CanvasRenderingContext2D,
  labels: MapLabel[],
  colors: MapColors,
): void {
  const { fontFamily } = getComputedStyle(context.canvas);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = colors.halo;
  context.lineWidth = LABEL_HALO_WIDTH_PX;
  for (const { kind, text, x, y, angleDegrees } of labels) {
    const { fontStyle, fontWeight, fontSize, color, hasHalo } = LABEL_STYLES[kind];
    context.save();
    context.translate(x, y);
    context.rotate((angleDegrees * Math.PI) / 180);
    context.font = `${fontStyle} ${fontWeight} ${fontSize}px ${fontFamily}`;
    context.fillStyle = colors[color];
    if (hasHalo) context.strokeText(text, 0, 0.5);
    context.fillText(text, 0, 0.5);
    context.restore();
  }
}

/** The elements of the map's frame that match `selector`, relative to the map. */
function listBoxes(map: LeafletMap, selector: string): ScreenBox[] {
  const origin = map.getContainer().getBoundingClientRect();
  return [...map.getContainer().parentElement!.querySelectorAll(selector)].map(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x - origin.x, y: y - origin.y, width, height };
  });
}

function listDotBoxes(map: LeafletMap): ScreenBox[] {
  const dots: CircleMarker[] = [];
  map.eachLayer(layer => layer instanceof CircleMarker && dots.push(layer));
  if (dots.length > MAX_AVOIDED_DOT_COUNT) return [];
  return dots.map(dot => {
    const { x, y } = map.latLngToContainerPoint(dot.getLatLng());
    const radius = dot.getRadius();
    return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  });
}

/**
 * Draws the base map on two canvases, so that names lie over the dots of other layers. With
 * `isBelowTiles` both lie under a tile layer, and show wherever one of its tiles does not load.
 */
export class SceneLayer extends Layer {
  private readonly shapeCanvas = document.createElement('canvas');
  private readonly labelCanvas = document.createElement('canvas');
  private readonly content: MapContent;
  private readonly colors: MapColors;
  private frameId = 0;

  constructor(content: MapContent, colors: MapColors, isBelowTiles: boolean) {
    super();
    this.content = content;
    this.colors = colors;
    this.shapeCanvas.style.zIndex = Z_INDEXES.belowTiles;
    this.labelCanvas.style.zIndex = isBelowTiles ? Z_INDEXES.belowTiles : Z_INDEXES.belowMarkers;
    for (const canvas of [this.shapeCanvas, this.labelCanvas])
      Object.assign(canvas.style, { position: 'absolute', pointerEvents: 'none' });
  }

  override onAdd(map: LeafletMap): this {
    map.getPane('mapPane')!.append(this.shapeCanvas, this.labelCanvas);
    map.on(REDRAW_EVENTS, this.scheduleDraw, this);
    this.drawScene();
    return this;
  }

  override onRemove(map: LeafletMap): this {
    cancelAnimationFrame(this.frameId);
    map.off(REDRAW_EVENTS, this.scheduleDraw, this);
    this.shapeCanvas.remove();
    this.labelCanvas.remove();
    return this;
  }

  private scheduleDraw(): void {
    cancelAnimationFrame(this.frameId);
    this.frameId = requestAnimationFrame(() => this.drawScene());
  }

  /** Clears `canvas`, and moves it over the view. */
  private resetCanvas(canvas: HTMLCanvasElement, marginPx: number): CanvasRenderingContext2D {
    const size = this._map.getSize().add([2 * marginPx, 2 * marginPx]);
    const pixelRatio = window.devicePixelRatio;
    Object.assign(canvas, { width: size.x * pixelRatio, height: size.y * pixelRatio });
    Object.assign(canvas.style, { width: `${size.x}px`, height: `${size.y}px` });
    DomUtil.setPosition(canvas, this._map.containerPointToLayerPoint([-marginPx, -marginPx]));
    const context = canvas.getContext('2d')!;
    context.scale(pixelRatio, pixelRatio);
    context.translate(marginPx, marginPx);
    context.lineCap = context.lineJoin = 'round';
    return context;
  }

  private drawScene(): void {
    const map = this._map;
    const { x: width, y: height } = map.getSize();
    const center = map.containerPointToLatLng([width / 2, height / 2]);
    const metersPerPixel = getMetersPerPixel(map.getZoom(), center.lat);
    const { shapes, labels } = prepareScene(
      this.content,
      { center, metersPerPixel, width, height, marginPx: MARGIN_PX },
      {
        markerBoxes: [...listBoxes(map, '.leaflet-marker-icon'), ...listDotBoxes(map)],
        controlBoxes: listBoxes(map, '.leaflet-control, :scope > :not(.leaflet-container)'),
      },
    );
    drawShapes(this.resetCanvas(this.shapeCanvas, MARGIN_PX), shapes, this.colors);
    drawLabels(this.resetCanvas(this.labelCanvas, 0), labels, this.colors);
    const names = labels.filter(label => label.kind !== 'houseNumber').map(label => label.text);
    map.getContainer().setAttribute('aria-description', [...new Set(names)].join(', '));
  }
}
