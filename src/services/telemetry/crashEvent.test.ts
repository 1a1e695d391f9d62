import fc from 'fast-check';
import { toCrashEvent } from './crashEvent';

function buildError(message: string, frameLines: string[]) {
  const stack = [`TypeError: ${message}`, ...frameLines].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

it.each([
  ['Hermes', '    at renderHost (address at /var/7F3A/main.jsbundle:1:4211)', 'renderHost'],
  ['V8', '    at async Object.saveHost (http://localhost:8081/index.js:1:4211)', 'Object.saveHost'],
  ['anonymous', '    at http://localhost:8081/index.js:1:4211', '?'],
])('reduces a frame of kind %s to its function and position', (_kind, frameLine, functionName) => {
  expect(toCrashEvent(buildError('cannot reach studio', [frameLine]))).toEqual({
    name: 'crash',
    errorClass: 'TypeError',
    stackFrames: [{ functionName, line: 1, column: 4_211 }],
  });
});

it('ignores a line of the message that looks like a frame', () => {
  const error = buildError('stderr:\n    at deployPayroll (/srv/deploy.js:3:9)', []);

  expect(toCrashEvent(error).stackFrames).toEqual([]);
});

it('returns the same event for any message', () => {
  const frameLines = ['    at renderHost (index.js:1:2)'];
  const expectedEvent = toCrashEvent(buildError('message', frameLines));

  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (message) => {
      expect(toCrashEvent(buildError(message, frameLines))).toEqual(expectedEvent);
    }),
  );
});

it('replaces an error name that is not an identifier', () => {
  const error = Object.assign(new Error(), { name: 'dev@studio.local' });

  expect(toCrashEvent(error).errorClass).toBe('Error');
});

it('reports only the type of a thrown value that is not an Error', () => {
  expect(toCrashEvent('hunter2')).toEqual({ name: 'crash', errorClass: 'string', stackFrames: [] });
});

it('keeps the first 30 frames', () => {
  const error = buildError('overflow', Array(100).fill('    at recurse (index.js:1:2)'));

  expect(toCrashEvent(error).stackFrames).toHaveLength(30);
});
