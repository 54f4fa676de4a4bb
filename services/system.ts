import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';

export const restartApp = () => void reloadAppAsync();

/** Null where the app cannot open them. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
