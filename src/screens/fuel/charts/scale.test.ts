import { chooseTicks } from './scale';

test.each([
  [0, 0, [0, 10, 20]],
  [0, 78, [0, 40, 80]],
  [200, 500, [200, 350, 500]],
  [195, 500, [100, 300, 500]],
  [99, 298, [90, 240, 390]],
])('the ticks for %d to %d are %j', (min, max, expected) => {
  expect(chooseTicks(min, max)).toEqual(expected);
});
