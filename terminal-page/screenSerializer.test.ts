import { createHeadlessScreen } from '../test/support/createHeadlessScreen';
import { createScreenSerializer } from './screenSerializer';

it.each([
  ['a scroll region', '\x1b[?1049h\x1b[4Hstatus\x1b[1;3ra\r\nb\r\nc', '\r\nd\r\ne'],
  ['the screen behind a full-screen program', 'shell\x1b[?1049hvim', '\x1b[?1049l!'],
  ['a scroll region that was reset', '\x1b[1;2r\x1b[!pa', '\r\nb\r\nc'],
  ['a cursor above a full last row', '\x1b[4H0123456789\x1b[2;3H', 'x'],
  ['a cursor that is about to wrap', '0123456789', 'x'],
])('continues like the original terminal after %s', async (_name, earlierOutput, laterOutput) => {
  const original = createHeadlessScreen({ columns: 10, rows: 4 });
  const serializeScreen = createScreenSerializer(original.terminal as never);
  original.write(earlierOutput);
  await original.flush();
  const { data, size } = serializeScreen();
  const restored = createHeadlessScreen(size);

  original.write(laterOutput);
  restored.write(data + laterOutput);
  await Promise.all([original.flush(), restored.flush()]);

  expect(restored.readLines()).toEqual(original.readLines());
});

it('omits the cells that a resize cut off the alternate screen', async () => {
  const original = createHeadlessScreen({ columns: 20, rows: 4 });
  const serializeScreen = createScreenSerializer(original.terminal as never);
  original.write('\x1b[?1049hfirst hidden\r\nother');
  await original.flush();

  original.terminal.resize(5, 4);

  expect(serializeScreen().data).toContain('first\r\nother');
});
