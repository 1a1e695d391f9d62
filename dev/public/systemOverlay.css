/* A phone's navigation bar has side margins, and React Navigation's browser header has none. */
div:has(> div:first-child > button):has(> div:nth-child(2) > h1, > div:nth-child(2) > div > h1) {
  padding-inline: 8px;
}

/* A phone keeps the layout of a covered screen. With `display: none`, FlashList mounts every row. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Styles for standIns/notifications. They imitate the OS, so they use none of the app's tokens. */
.os-overlay {
  position: fixed;
  z-index: 10000;
  color: #fff;
  font:
    15px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}
:where(.os-overlay) :where(button, input) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
:where(.os-overlay) button {
  cursor: pointer;
}
:where(.os-overlay) button:is(:active, :disabled) {
  opacity: 0.5;
}
:where(.os-overlay) strong {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}
:where(.os-overlay) small {
  color: rgb(255 255 255 / 72%);
  font-size: 13px;
  line-height: 18px;
}

.os-notification,
.os-alert {
  flex: none;
  overflow: hidden;
  border-radius: 22px;
  background: #323644;
  box-shadow:
    0 0 0 0.5px rgb(255 255 255 / 16%),
    0 12px 36px rgb(0 0 0 / 40%);
}
.os-content {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  width: 100%;
  padding: 14px;
  text-align: start;
}
.os-content > :first-child {
  flex: none;
}
.os-texts {
  display: grid;
  gap: 1px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.os-buttons,
.os-reply {
  display: flex;
  border-top: 1px solid rgb(255 255 255 / 12%);
}
.os-buttons button {
  flex: 1;
  min-height: 46px;
  font-family: Inter_500Medium, system-ui, sans-serif;
}
.os-buttons button + button {
  border-left: 1px solid rgb(255 255 255 / 12%);
}
.os-buttons [data-type='approve'],
.os-reply button {
  color: #8fc2ff;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.os-buttons [data-type='deny'] {
  color: #ff9d96;
}
.os-reply {
  gap: 12px;
  padding: 8px 14px 8px 8px;
  font-size: 14px;
}
.os-reply input {
  flex: 1;
  min-width: 0;
  height: 40px;
  padding: 0 14px;
  border-radius: 20px;
  outline: 0;
  background: rgb(0 0 0 / 30%);
}
.os-reply input::placeholder {
  color: rgb(255 255 255 / 60%);
}

.os-banner {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  max-width: 420px;
  margin: auto;
  animation:
    os-enter 250ms ease-out,
    os-leave 200ms ease-in 5s forwards;
}
.os-banner:is(:hover, :has(.os-reply)) {
  animation-play-state: running, paused;
}
.os-close {
  position: absolute;
  top: -6px;
  right: -4px;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #5b6070;
}
@keyframes os-enter {
  from {
    opacity: 0;
    translate: 0 -100%;
  }
}
@keyframes os-leave {
  to {
    opacity: 0;
    translate: 0 -100%;
  }
}

.os-lock-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  padding: calc(env(safe-area-inset-top) + 20px) 10px calc(env(safe-area-inset-bottom) + 8px);
  background:
    radial-gradient(90% 55% at 90% 100%, #0f766e, transparent),
    radial-gradient(110% 60% at 0% 0%, #4f46e5, transparent), #141a3c;
}
.os-lock-screen header {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-size: 18px;
}
.os-lock-screen time {
  font:
    min(88px, 14vh) / 1 Inter_600SemiBold,
    system-ui,
    sans-serif;
  letter-spacing: -0.03em;
}
.os-lock-screen .os-notification {
  background: rgb(18 22 44 / 62%);
  box-shadow: inset 0 0 0 1px rgb(255 255 255 / 12%);
}
.os-list {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  width: min(100%, 420px);
  overflow-y: auto;
  border-radius: 22px;
  scrollbar-width: none;
}
.os-unlock {
  flex: none;
  min-height: 44px;
  padding: 0 24px;
  border-radius: 22px;
  background: rgb(255 255 255 / 14%);
}

.os-scrim {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}
.os-alert {
  display: grid;
  width: 280px;
  text-align: center;
}
.os-alert strong {
  padding: 20px 20px 6px;
  font-size: 17px;
  line-height: 22px;
}
.os-alert small {
  padding: 0 20px 20px;
}
