const BASE_COLOR_NAMES = ['background', 'foreground', 'cursor'] as const;
const PALETTE_COLOR_NAMES = [
  'black',
  'red',
  'green',
  'yellow',
  'blue',
  'magenta',
  'cyan',
  'white',
  'brightBlack',
  'brightRed',
  'brightGreen',
  'brightYellow',
  'brightBlue',
  'brightMagenta',
  'brightCyan',
  'brightWhite',
] as const;

type BaseColorName = (typeof BASE_COLOR_NAMES)[number];

/** One editable colour of a theme. */
export interface ColorSlot {
  name: BaseColorName | (typeof PALETTE_COLOR_NAMES)[number];
  fieldPath: BaseColorName | `palette.${number}`;
}

export const BACKGROUND_SLOT: ColorSlot = { name: 'background', fieldPath: 'background' };

export const BASE_SLOTS = BASE_COLOR_NAMES.map<ColorSlot>((name) => ({ name, fieldPath: name }));

export const PALETTE_SLOTS = PALETTE_COLOR_NAMES.map<ColorSlot>((name, index) => ({
  name,
  fieldPath: `palette.${index}`,
}));
