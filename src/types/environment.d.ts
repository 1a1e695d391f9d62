/** expo-modules-core types every environment variable as `any`; these are the ones we read. */
declare namespace NodeJS {
  interface ProcessEnv {
    APPLE_TEAM_ID?: string;
    EXPO_PUBLIC_RELAY_URL?: string;
    PATH?: string;
  }
}
