/** Sheets and listeners that belong to no single screen. */
export function AppOverlays() {
  return <></>;
}
