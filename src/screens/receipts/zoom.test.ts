import fc from 'fast-check';

import { fitted, keptInFrame, MOST_ZOOM, WHOLE, zoomedAbout } from './zoom';

const frame = { width: 400, height: 800 };
const photo = fitted({ width: 500, height: 4000 }, frame);

it('fits a long till roll by its height', () => {
  expect(photo).toEqual({ width: 100, height: 800 });
});

it('keeps what is under the fingers there', () => {
  expect(zoomedAbout(WHOLE, 3, 10, -100)).toEqual({ scale: 3, x: -20, y: 200 });
});

it('never loses the photo, and comes back to the whole of it', () => {
  const point = fc.integer({ min: -500, max: 500 });
  const pinch = fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), point, point);
  fc.assert(
    fc.property(fc.array(pinch), (pinches) => {
      const zoom = pinches.reduce((now, next) => keptInFrame(zoomedAbout(now, ...next), photo, frame), WHOLE);
      expect(Math.abs(zoom.y) + frame.height / 2).toBeLessThanOrEqual((photo.height * zoom.scale) / 2 + 1e-6);
      const { scale, x, y } = keptInFrame(zoomedAbout(zoom, 1 / MOST_ZOOM, 0, 0), photo, frame);
      expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
    }),
  );
});
