import { ConnectionPromptSheet } from '../components/connection/ConnectionPromptSheet';

/** Sheets and listeners that belong to no single screen. */
export function AppOverlays() {
  return (
    <>
      <ConnectionPromptSheet />
    </>
  );
}
