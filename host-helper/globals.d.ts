/** The app's version and a hash of the bundle. Defined by build.ts. */
declare const HELPER_VERSION: string;
