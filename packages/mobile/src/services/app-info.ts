import Constants from 'expo-constants';

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';
export const SUPPORT_ADDRESS: string = String(Constants.expoConfig?.extra?.supportAddress ?? '');
