import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { SidebarLayout } from '../../components/sidebar/SidebarLayout';
import { SessionTerminal } from '../../components/terminal/SessionTerminal';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSessionStore } from '../../hooks/useSessionStore';
import { useVisibleSession } from '../../hooks/useVisibleSession';
import type { ScreenProps } from '../../types/navigation.types';

export function TerminalScreen({ navigation }: ScreenProps<'Terminal'>) {
  const { sessionService, terminalService } = useAppRuntime();
  const session = useSessionStore(({ sessions, activeSessionId }) =>
    sessions.find(({ id }) => id === activeSessionId),
  );
  const shouldClose = useIsFocused() && !session;
  useVisibleSession(session?.state === 'live' ? session : undefined);

  useEffect(() => {
    if (shouldClose) {
      navigation.popTo('Hosts');
    }
  }, [shouldClose, navigation]);

  // Cmd-1 to Cmd-9 select a tab.
  useEffect(
    () =>
      terminalService.onCommandKey((key) => {
        const numberedSession = sessionService.getState().sessions[Number(key) - 1];
        if (numberedSession) {
          sessionService.setActiveSession(numberedSession.id);
        }
      }),
    [sessionService, terminalService],
  );

  return <SidebarLayout>{session && <SessionTerminal session={session} />}</SidebarLayout>;
}
