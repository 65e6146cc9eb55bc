import { applyTouchMove, INITIAL_PHOTO_TRANSFORM } from './applyTouchMove';

const FRAME = { width: 360, height: 800 };
const ENLARGED_TRANSFORM = { scale: 2, x: 0, y: 0 };

function moveTouches(transform, previousXValues, xValues) {
  const createPoints = values => values.map(x => ({ x, y: 400 }));
  return applyTouchMove(transform, createPoints(previousXValues), createPoints(xValues), FRAME);
}

it('doubles the scale when two fingers double their distance', () => {
  expect(moveTouches(INITIAL_PHOTO_TRANSFORM, [150, 210], [120, 240]).scale).toBe(2);
});

it('never shrinks the photo below its frame', () => {
  expect(moveTouches(ENLARGED_TRANSFORM, [0, 360], [170, 190]).scale).toBe(1);
});

it("stops a drag at the photo's edge", () => {
  expect(moveTouches(ENLARGED_TRANSFORM, [10], [350]).x).toBe(180);
});

it('ignores the move in which a second finger is added', () => {
  expect(moveTouches(ENLARGED_TRANSFORM, [10], [10, 350])).toEqual(ENLARGED_TRANSFORM);
});
