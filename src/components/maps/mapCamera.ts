import type { MapPoint, MapViewProps } from '../../services/device';

export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };

/** `x` and `y` are the Web Mercator position (0 to 1) at the centre of the view; `scale` is the world's width in dp. */
export type MapCamera = { x: number; y: number; scale: number };

export type ScaleRange = { minScale: number; maxScale: number };

const MIN_SCALE = 2 ** 9;
const MAX_SCALE = 2 ** 28;
/** About 600 m across a phone, which is close enough to place a pin on a building. */
const STREET_SCALE = 2 ** 24.5;
const MAX_MERCATOR_LATITUDE = 85;

const FRAMING_SCALE_RANGE: ScaleRange = { minScale: MIN_SCALE, maxScale: STREET_SCALE };

/** Keeps a framed marker whole inside the view. A small map gets a smaller margin, which leaves room for the points. */
const MAX_FRAME_MARGIN = 44;
const MIN_FRAME_MARGIN = 24;
const FRAME_MARGIN_RATIO = 1 / 8;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function toMercator({ lat, lng }: MapPoint): Pixel {
  const latitude = (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return { x: (lng + 180) / 360, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function projectPoint(point: MapPoint, camera: MapCamera, size: Size): Pixel {
  const { x, y } = toMercator(point);
  return { x: (x - camera.x) * camera.scale + size.width / 2, y: (y - camera.y) * camera.scale + size.height / 2 };
}

export function unprojectPixel(pixel: Pixel, camera: MapCamera, size: Size): MapPoint {
  const x = clamp(camera.x + (pixel.x - size.width / 2) / camera.scale, 0, 1);
  const y = clamp(camera.y + (pixel.y - size.height / 2) / camera.scale, 0, 1);
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: x * 360 - 180 };
}

export function isInView({ x, y }: Pixel, { width, height }: Size, margin: number): boolean {
  return x > -margin && y > -margin && x < width + margin && y < height + margin;
}

/** Returns the closest camera that shows all `points` clear of `padding`, or the whole world for no points. */
export function framePoints(
  points: MapPoint[],
  size: Size,
  padding: MapViewProps['padding'] = {},
  { minScale, maxScale } = FRAMING_SCALE_RANGE,
): MapCamera {
  if (points.length === 0) return { x: 0.5, y: 0.5, scale: MIN_SCALE };
  const { top = 0, bottom = 0 } = padding;
  const positions = points.map(toMercator);
  const [xs, ys] = [positions.map(({ x }) => x), positions.map(({ y }) => y)];
  const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const margin = clamp(size.height * FRAME_MARGIN_RATIO, MIN_FRAME_MARGIN, MAX_FRAME_MARGIN);
  const freeWidth = Math.max(size.width - 2 * margin, 1);
  const freeHeight = Math.max(size.height - top - bottom - 2 * margin, margin);
  const scale = clamp(Math.min(freeWidth / (maxX - minX), freeHeight / (maxY - minY)), minScale, maxScale);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 + (bottom - top) / 2 / scale, scale };
}

export function centerCamera(center: MapPoint, scale: number): MapCamera {
  return { ...toMercator(center), scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function panCamera(camera: MapCamera, change: Pixel): MapCamera {
  return {
    x: clamp(camera.x - change.x / camera.scale, 0, 1),
    y: clamp(camera.y - change.y / camera.scale, 0, 1),
    scale: camera.scale,
  };
}

/** Zooms so that the position under `focus` stays there. */
export function zoomCamera(camera: MapCamera, factor: number, focus: Pixel, size: Size): MapCamera {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const shift = 1 / camera.scale - 1 / scale;
  return { x: camera.x + (focus.x - size.width / 2) * shift, y: camera.y + (focus.y - size.height / 2) * shift, scale };
}

export function getMapPoints({ markers = [], pin }: Pick<MapViewProps, 'markers' | 'pin'>): MapPoint[] {
  return [...markers, ...(pin ? [pin] : [])].map(({ lat, lng }) => ({ lat, lng }));
}
