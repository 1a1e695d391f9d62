import { suggestLabel } from './stepLabels';

it.each([
  [[{ key: 'z', ctrl: true }], '^Z'],
  [[{ key: 'ArrowLeft', alt: true }], '⌥←'],
  [[{ key: 'b', ctrl: true }, { key: 'd' }], '^B d'],
  [[{ key: 'Escape' }, { text: ':wq' }, { key: 'Enter' }], ':wq'],
  [[{ text: 'docker compose logs --follow' }], 'docker compose log'],
  [[{ text: ' ' }], 'space'],
])('suggests a label for %j', (steps, expectedLabel) => {
  expect(suggestLabel(steps)).toBe(expectedLabel);
});
