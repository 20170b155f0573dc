import { framePoints, projectPoint, unprojectPixel, zoomCamera } from './mapCamera';

const SIZE = { width: 390, height: 800 };
const DEPOT = { lat: 38.9, lng: -77.04 };
const POINTS = [DEPOT, { lat: 38.99, lng: -77.02 }];

test('a pixel converts back to the point that it shows', () => {
  const camera = framePoints(POINTS, SIZE);

  const point = unprojectPixel(projectPoint(DEPOT, camera, SIZE), camera, SIZE);

  expect(point).toEqual({ lat: expect.closeTo(DEPOT.lat, 7), lng: expect.closeTo(DEPOT.lng, 7) });
});

test('framing keeps every point between the header and the sheet', () => {
  const camera = framePoints(POINTS, SIZE, { top: 100, bottom: 400 });

  const offsets = POINTS.map((point) => projectPoint(point, camera, SIZE).y);

  expect(Math.min(...offsets)).toBeGreaterThan(100);
  expect(Math.max(...offsets)).toBeLessThan(400);
});

test('zooming keeps the point under the fingers in place', () => {
  const camera = framePoints(POINTS, SIZE);
  const focus = projectPoint(DEPOT, camera, SIZE);

  const pixel = projectPoint(DEPOT, zoomCamera(camera, 3, focus, SIZE), SIZE);

  expect(pixel).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});
