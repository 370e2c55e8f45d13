import { createArrivalDetector } from './arrival-detector';

const QUERY_LIMIT = 3;

/** Feeds the detector one result per list of creation times, and returns the times of each result's arrivals. */
function detectArrivalTimes(...results: number[][]): number[][] {
  const detectArrivals = createArrivalDetector(QUERY_LIMIT);
  return results.map((times) => {
    const rows = times.map((createdAt) => ({ id: String(createdAt), createdAt }));
    return detectArrivals(rows).map(({ createdAt }) => createdAt);
  });
}

test('reports nothing that was unread at launch', () => {
  expect(detectArrivalTimes([20, 10], [20, 10])).toEqual([[], []]);
});

test('reports each new notification once, oldest first', () => {
  expect(detectArrivalTimes([], [20, 10], [30, 20, 10])).toEqual([[], [10, 20], [30]]);
});

test('ignores an old notification that moves into the result when another is read', () => {
  expect(detectArrivalTimes([40, 30, 20], [30, 20], [30, 20, 10])).toEqual([[], [], []]);
});

test('reports a notification that commits after a newer one', () => {
  expect(detectArrivalTimes([10], [30, 10], [30, 20, 10])).toEqual([[], [30], [20]]);
});

test('ignores a notification that returns after a refused read flag', () => {
  expect(detectArrivalTimes([10], [], [10])).toEqual([[], [], []]);
});
