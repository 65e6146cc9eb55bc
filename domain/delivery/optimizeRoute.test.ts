import fc from 'fast-check';
import { optimizeRoute } from './optimizeRoute';

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -20, max: -15 }).map(value => value / 10),
  lng: fc.double({ min: 29, max: 31, noNaN: true }),
});
const stopsArbitrary = fc
  .array(
    fc.record({
      position: positionArbitrary,
      orderId: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      kind: fc.constantFrom('pickup', 'dropoff'),
      done: fc.boolean(),
    }),
    { maxLength: 50, size: 'max' },
  )
  .map(stops =>
    stops.map(({ position, ...stop }, index) => ({ ...position, ...stop, id: String(index) })),
  );

function assertForEveryRoute(assertRoute) {
  fc.assert(
    fc.property(positionArbitrary, stopsArbitrary, (position, stops) => {
      assertRoute(optimizeRoute(position, stops), stops);
    }),
    { seed: 1 },
  );
}

const getIds = stops => stops.map(stop => stop.id);

it('visits each remaining stop once', () => {
  assertForEveryRoute((route, stops) => {
    expect(getIds(route).sort()).toEqual(getIds(stops.filter(stop => !stop.done)).sort());
  });
});

it('never visits a drop-off before its pick-up', () => {
  assertForEveryRoute(route => {
    const earlyDropoffs = route.filter(
      (stop, index) =>
        stop.kind === 'dropoff' &&
        route.slice(index).some(later => later.kind === 'pickup' && later.orderId === stop.orderId),
    );
    expect(earlyDropoffs).toEqual([]);
  });
});

it('continues to the stop that is nearest to the previous one', () => {
  const stops = [-0.015, 0.02, 0.01].map(lng => ({
    id: String(lng),
    orderId: String(lng),
    kind: 'dropoff',
    lat: 0,
    lng,
    done: false,
  }));

  expect(getIds(optimizeRoute({ lat: 0, lng: 0 }, stops))).toEqual(['0.01', '0.02', '-0.015']);
});
