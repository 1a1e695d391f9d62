import { useStore } from 'zustand';
import { NotificationCard } from './NotificationCard';
import { StandInLockScreen } from './StandInLockScreen';
import type { StandInPushChannel } from './standInPushChannel';
import { SystemAlert } from './SystemAlert';

interface SystemOverlayProps {
  channel: StandInPushChannel;
}

/** What the OS draws over the app: a banner, the lock screen and the permission prompt. */
export function SystemOverlay({ channel }: SystemOverlayProps) {
  const { isLocked, banner, answerPrompt } = useStore(channel.screenStore);
  const shownBanner = useStore(channel.store, ({ notifications }) =>
    notifications.find((notification) => notification === banner),
  );

  return (
    <div className="os-overlay" data-testid="system-overlay">
      <link rel="stylesheet" href="/systemOverlay.css" />
      {isLocked && <StandInLockScreen channel={channel} />}
      {!isLocked && shownBanner && (
        // The animation is the banner's timer, so hovering or typing a reply pauses it.
        <div
          key={shownBanner.id}
          className="os-banner"
          onAnimationEnd={({ animationName }) =>
            animationName === 'os-leave' && channel.hideBanner()
          }
        >
          <NotificationCard channel={channel} notification={shownBanner} />
          <button className="os-close" aria-label="Hide the banner" onClick={channel.hideBanner}>
            ×
          </button>
        </div>
      )}
      {answerPrompt && (
        <SystemAlert
          title="“Holdfast” would like to send you notifications"
          message="They may include alerts, sounds and icon badges."
          cancelLabel="Don’t allow"
          confirmLabel="Allow"
          onAnswer={(isConfirmed) => answerPrompt(isConfirmed ? 'granted' : 'denied')}
        />
      )}
    </div>
  );
}
