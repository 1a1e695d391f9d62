// Defined by build.ts.

/** The app's version and a hash of the bundle. */
declare const HELPER_VERSION: string;
/** hookMain.ts as CommonJS. */
declare const HOOK_CLIENT_SOURCE: string;
/** agents/opencodePlugin.ts as JavaScript. */
declare const OPENCODE_PLUGIN_SOURCE: string;
