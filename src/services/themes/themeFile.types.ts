/** The colours that a theme file sets, each as `#rrggbb`. */
export interface ParsedTheme {
  background: string;
  foreground: string;
  cursor?: string;
  palette: readonly (string | undefined)[];
}
