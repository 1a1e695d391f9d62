const HEX_COLOR_PATTERN = /^#?((?:[0-9a-f]{3}){1,4})$/i;
const CHANNEL_INDEXES = [0, 1, 2];
const MAX_BYTE = 255;

/** Returns `#rrggbb` for one to four hex digits a channel, with or without `#`. */
export function parseHexColor(text: string): string | undefined {
  const digits = HEX_COLOR_PATTERN.exec(text.trim())?.[1];
  if (!digits) {
    return undefined;
  }
  const channelLength = digits.length / CHANNEL_INDEXES.length;
  const channels = CHANNEL_INDEXES.map((index) => {
    const value = parseInt(digits.slice(index * channelLength, (index + 1) * channelLength), 16);
    return Math.round((value * MAX_BYTE) / (16 ** channelLength - 1));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
