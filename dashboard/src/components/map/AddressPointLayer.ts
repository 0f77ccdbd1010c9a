import type { Palette } from '@aftermark/domain';
import { CRS, GridLayer, LatLng, type Coords, type Point } from 'leaflet';

const TILE_SIZE_PX = 256;
const GRID_SPACING_PX = 64;

/** Canvas tiles with a plain grid and one square for each address point. */
export class AddressPointLayer extends GridLayer {
  /** Pixel coordinates at zoom 0. */
  private readonly projectedPoints: Point[];
  private readonly palette: Palette;

  constructor(addressPoints: [number, number][], palette: Palette) {
    super({ tileSize: TILE_SIZE_PX });
    this.projectedPoints = addressPoints.map(([lat, lng]) =>
      CRS.EPSG3857.latLngToPoint(new LatLng(lat, lng), 0),
    );
    this.palette = palette;
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const pixelRatio = Math.max(2, window.devicePixelRatio);
    canvas.width = canvas.height = TILE_SIZE_PX * pixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(pixelRatio, pixelRatio);

    context.globalAlpha = 0.7;
    context.fillStyle = this.palette.border;
    for (let offset = GRID_SPACING_PX / 2; offset < TILE_SIZE_PX; offset += GRID_SPACING_PX) {
      context.fillRect(offset, 0, 1, TILE_SIZE_PX);
      context.fillRect(0, offset, TILE_SIZE_PX, 1);
    }

    const scale = 2 ** tile.z;
    const sizePx = Math.max(3, tile.z - 11.5);
    context.fillStyle = this.palette.inputBorder;
    for (const point of this.projectedPoints) {
      const left = point.x * scale - tile.x * TILE_SIZE_PX - sizePx / 2;
      const top = point.y * scale - tile.y * TILE_SIZE_PX - sizePx / 2;
      if (Math.min(left, top) > -sizePx && Math.max(left, top) < TILE_SIZE_PX) {
        context.fillRect(left, top, sizePx, sizePx);
      }
    }
    return canvas;
  }
}
