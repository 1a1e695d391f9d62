import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { getKeyWidth, PARTIAL_KEY_WIDTH } from './getKeyWidth';

it.each([262, 302, 317, 332, 354])('ends a row of %i dp inside a key', (rowWidth) => {
  expect(rowWidth % getKeyWidth(rowWidth)).toBeCloseTo(PARTIAL_KEY_WIDTH);
});

it.each([0, 296, 339, 1_122])('keeps the minimum touch size in a row of %i dp', (rowWidth) => {
  expect(getKeyWidth(rowWidth)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
});
