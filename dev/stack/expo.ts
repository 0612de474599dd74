/** Keeps Expo's CLI from calling Expo's services, none of which the project uses. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
