import Feather from '@expo/vector-icons/Feather';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../../src/hooks/useNow';
import { NotificationCard } from './NotificationCard';
import type { StandInPushChannel } from './standInPushChannel';
import { SystemAlert } from './SystemAlert';

interface StandInLockScreenProps {
  channel: StandInPushChannel;
}

export function StandInLockScreen({ channel }: StandInLockScreenProps) {
  const notifications = useStore(channel.store, (state) => state.notifications);
  const [unlockRequest, setUnlockRequest] = useState<{ onUnlock: () => void }>();
  const now = useNow();

  function answerUnlock(isConfirmed: boolean): void {
    setUnlockRequest(undefined);
    if (isConfirmed) {
      unlockRequest?.onUnlock();
    }
  }

  return (
    <section className="os-lock-screen" aria-label="Lock screen">
      <header>
        <Feather name="lock" size={18} color="white" />
        <strong>{format(now, 'EEEE d MMMM')}</strong>
        <time>{format(now, 'H:mm')}</time>
      </header>
      <div className="os-list">
        {notifications.map((notification) => (
          <NotificationCard
            key={notification.id}
            channel={channel}
            notification={notification}
            requestUnlock={(onUnlock) => setUnlockRequest({ onUnlock })}
          />
        ))}
      </div>
      <button className="os-unlock" onClick={() => channel.setLocked(false)}>
        Tap to unlock
      </button>
      {unlockRequest && (
        <SystemAlert
          title="Unlock to answer"
          message="A phone asks for your face, fingerprint or passcode here."
          cancelLabel="Cancel"
          confirmLabel="Unlock"
          onAnswer={answerUnlock}
        />
      )}
    </section>
  );
}
