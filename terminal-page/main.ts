import './configureZod';
import { loadBundledFonts } from './appearance';
import { addAppListener, postToApp } from './bridge';
import { createPage } from './page';

addAppListener(createPage());
loadBundledFonts()
  .finally(() => postToApp({ type: 'ready' }))
  .catch(() => postToApp({ type: 'fontRejected' }));
