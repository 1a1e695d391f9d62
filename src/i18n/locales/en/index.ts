import background from './background.json';
import backup from './backup.json';
import chat from './chat.json';
import common from './common.json';
import dictation from './dictation.json';
import diff from './diff.json';
import errors from './errors.json';
import files from './files.json';
import help from './help.json';
import hosts from './hosts.json';
import inbox from './inbox.json';
import keys from './keys.json';
import notifications from './notifications.json';
import pairing from './pairing.json';
import preview from './preview.json';
import privacy from './privacy.json';
import pro from './pro.json';
import provider from './provider.json';
import search from './search.json';
import sessions from './sessions.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import sidebar from './sidebar.json';
import smartNotices from './smartNotices.json';
import terminal from './terminal.json';
import themes from './themes.json';

export const englishResources = {
  background,
  backup,
  chat,
  common,
  dictation,
  diff,
  errors,
  files,
  help,
  hosts,
  inbox,
  keys,
  notifications,
  pairing,
  preview,
  privacy,
  pro,
  provider,
  search,
  sessions,
  settings,
  shortcuts,
  sidebar,
  smartNotices,
  terminal,
  themes,
};
