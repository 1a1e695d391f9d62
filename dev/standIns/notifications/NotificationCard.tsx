import { useState } from 'react';
import { useStore } from 'zustand';
import { AppLogo } from '../../../src/components/ui/AppLogo';
import type { LocalNotification, NotificationButton } from '../../../src/types/notification.types';
import type { StandInPushChannel } from './standInPushChannel';

const TAP = { type: 'open', opensApp: true } as const;

interface NotificationCardProps {
  channel: StandInPushChannel;
  notification: LocalNotification;
  /** On the lock screen: asks for the unlock, and calls `onUnlock` if the user passes it. */
  requestUnlock?: (onUnlock: () => void) => void;
}

export function NotificationCard({ channel, notification, requestUnlock }: NotificationCardProps) {
  const category = useStore(channel.store, ({ categories }) =>
    categories.find(({ id }) => id === notification.categoryId),
  );
  const [replyButton, setReplyButton] = useState<NotificationButton>();
  const [replyText, setReplyText] = useState('');

  function handlePress(button: NotificationButton): void {
    const runAction = () =>
      button.textInput ? setReplyButton(button) : channel.pressButton(notification, button);
    if (button.requiresUnlock && requestUnlock) {
      requestUnlock(runAction);
    } else {
      runAction();
    }
  }

  return (
    <article className="os-notification" aria-label={notification.title}>
      <button className="os-content" onClick={() => channel.pressButton(notification, TAP)}>
        <AppLogo size={38} />
        <span className="os-texts">
          <strong>{notification.title}</strong>
          <small>{notification.subtitle}</small>
          <span>{notification.body}</span>
        </span>
      </button>
      {category && !replyButton && (
        <div className="os-buttons">
          {category.buttons.map((button) => (
            <button key={button.type} data-type={button.type} onClick={() => handlePress(button)}>
              {button.title}
            </button>
          ))}
        </div>
      )}
      {replyButton?.textInput && (
        <form
          className="os-reply"
          action={() => channel.pressButton(notification, replyButton, replyText)}
        >
          <input
            autoFocus
            aria-label={replyButton.textInput.placeholder}
            placeholder={replyButton.textInput.placeholder}
            value={replyText}
            onChange={(event) => setReplyText(event.target.value)}
          />
          <button disabled={replyText.trim() === ''}>
            {replyButton.textInput.submitButtonTitle}
          </button>
        </form>
      )}
    </article>
  );
}
