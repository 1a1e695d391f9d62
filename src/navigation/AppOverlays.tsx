import { ConnectionPromptSheet } from '../components/connection/ConnectionPromptSheet';
import { NotificationRouter } from '../components/notifications/NotificationRouter';
import { SearchOverlay } from '../components/search/SearchOverlay';
import { BackgroundTerminal } from '../components/terminal/BackgroundTerminal';

/** Sheets and listeners that belong to no single screen. */
export function AppOverlays() {
  return (
    <>
      <BackgroundTerminal />
      <NotificationRouter />
      <SearchOverlay />
      <ConnectionPromptSheet />
    </>
  );
}
