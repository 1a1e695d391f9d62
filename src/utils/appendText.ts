/** Joins the two with `separator`, unless `text` is empty or already ends with it or a line feed. */
export function appendText(text: string, addition: string, separator = ' '): string {
  const needsSeparator = text !== '' && !text.endsWith(separator) && !text.endsWith('\n');
  return needsSeparator ? text + separator + addition : text + addition;
}
