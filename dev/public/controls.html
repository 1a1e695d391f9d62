<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Holdfast dev controls</title>
    <style>
      :root {
        color-scheme: dark;
        accent-color: #2563eb;
      }
      body {
        display: flex;
        flex-direction: column;
        height: 100dvh;
        margin: 0;
        background: #020617;
        color: #f8fafc;
        font:
          13px system-ui,
          sans-serif;
      }
      iframe {
        flex: 1;
        min-height: 0;
        border: 0;
        background: #0f172a;
      }
      fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 0;
        padding: 6px;
        border: 0;
      }
      button,
      label {
        display: flex;
        flex: auto;
        align-items: center;
        justify-content: center;
        gap: 4px;
        min-height: 44px;
        padding: 0 8px;
        border: 0;
        border-radius: 10px;
        background: #1a2336;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      :is(button, label):hover {
        background: #243044;
      }
      fieldset:disabled {
        opacity: 0.5;
      }
      label:has(#tablet) {
        display: none;
      }

      @media (min-width: 700px) {
        body {
          flex-direction: row;
          align-items: center;
          justify-content: center;
          gap: 24px;
          padding: 0 16px;
        }
        iframe {
          flex: 0 1 390px;
          min-width: 0;
          height: min(844px, 100dvh - 32px);
          border: 1px solid #2a364b;
          border-radius: 16px;
        }
        body:has(#tablet:checked) iframe {
          flex-basis: 1180px;
        }
        fieldset {
          flex: 0 0 170px;
          flex-direction: column;
        }
        label:has(#tablet) {
          display: flex;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Holdfast"></iframe>
    <fieldset aria-label="Dev controls" disabled>
      <label><input id="network" type="checkbox" checked /> Network</label>
      <label><input id="permission" type="checkbox" /> Notifications</label>
      <label><input id="tablet" type="checkbox" /> Tablet size</label>
      <button id="lock">Lock phone</button>
      <button id="crash">Test crash</button>
      <button value="relaunchApp">Force-quit</button>
      <button value="resetInstall">Fresh install</button>
      <button value="restoreDemo">Restore demo</button>
    </fieldset>
    <script>
      const frame = document.querySelector('iframe');
      const panel = document.querySelector('fieldset');
      const permissionSwitch = document.querySelector('#permission');
      const networkSwitch = document.querySelector('#network');

      frame.addEventListener('appready', () => {
        const controls = frame.contentWindow.holdfastDev;
        const { network, pushChannel } = controls.adapters;
        panel.disabled = false;
        networkSwitch.checked = network.isOnline();
        networkSwitch.onchange = () => network.setOnline(networkSwitch.checked);
        const showPermission = ({ permission }) =>
          (permissionSwitch.checked = permission === 'granted');
        showPermission(pushChannel.getState());
        pushChannel.store.subscribe(showPermission);
        permissionSwitch.onchange = () =>
          pushChannel.setPermission(permissionSwitch.checked ? 'granted' : 'denied');
        document.querySelector('#lock').onclick = () => pushChannel.setLocked(true);
        document.querySelector('#crash').onclick = controls.triggerTestCrash;
        for (const button of panel.querySelectorAll('button[value]')) {
          button.onclick = () => {
            panel.disabled = true;
            controls[button.value]();
          };
        }
      });
      frame.src = '/';
    </script>
  </body>
</html>
