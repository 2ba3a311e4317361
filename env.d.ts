/** Build-time settings from `.env`, inlined by react-native-dotenv. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const MAPBOX_TOKEN: string | undefined;
  export const BUGSNAG_API_KEY: string | undefined;
}
