import { getPreview, requiresReview } from './requestPreview';

it('lets a short command be approved from its card', () => {
  expect(requiresReview({ type: 'command', text: 'npm test' })).toBe(false);
});

it.each([
  ['a command padded with spaces', { type: 'command', text: `ls${' '.repeat(500)}; rm -r src` }],
  ['a command padded with lines', { type: 'command', text: 'ls\n\n\n\nrm -r src' }],
  ['an edit', { type: 'edit', text: '', filePaths: ['a.ts'] }],
])('requires %s to be opened', (_title, content) => {
  expect(requiresReview(content)).toBe(true);
});

it('does not cut a preview inside a character', () => {
  expect(getPreview(`a${'😀'.repeat(200)}`).text).toMatch(/😀 …$/u);
});
