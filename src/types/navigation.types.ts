import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideId } from './help.types';
import type { Host } from './host.types';
import type { MirrorDevice } from './preview.types';
import type { SessionTarget } from './session.types';

export type RootStackParamList = {
  Hosts: undefined;
  HostEditor: { hostId?: string; initialValues?: Partial<Host> } | undefined;
  SessionPicker: { hostId: string };
  Settings: undefined;
  General: undefined;
  Language: undefined;
  Help: undefined;
  Guide: { guideId: GuideId };
  About: undefined;
  Notifications: undefined;
  Keys: undefined;
  KeyDetail: { keyId: string };
  Privacy: undefined;
  StoredRecords: { group: 'device' | 'pairings' | 'items' };
  Relay: undefined;
  Backup: undefined;
  Restore: undefined;
  /** Shows the session service's active session. */
  Terminal: undefined;
  Themes: undefined;
  /** Saves a new theme, unless `themeId` is one of the user's themes. */
  ThemeEditor: { themeId?: string } | undefined;
  Shortcuts: undefined;
  ShortcutEditor: { shortcutId?: string } | undefined;
  /** Opens at the inbox item `itemId`, if given. `quotedText` is appended to the draft. */
  Chat: { target: SessionTarget; itemId?: string; quotedText?: string };
  Dictation: undefined;
  Changes: { target: SessionTarget };
  /** `path` is absolute. */
  FileViewer: { hostId: string; path: string };
  Downloads: undefined;
  Paywall: undefined;
  Preview: { hostId: string };
  PortPreview: { hostId: string; port: number; path: string };
  Mirror: { hostId: string; device: MirrorDevice };
  SmartNotices: undefined;
  Inbox: undefined;
  Request: { itemId: string };
  PairedComputers: undefined;
  /** Without a `hostId`, it first asks which host to pair. */
  PairComputer: { hostId?: string } | undefined;
  ScanPairingCode: undefined;
  AssignHost: { pairingId: string; initialValues?: Partial<Host> };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
