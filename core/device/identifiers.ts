import Constants from 'expo-constants';

export { randomUUID as generateUuid } from 'expo-crypto';

export const appVersion = Constants.expoConfig?.version ?? '';
