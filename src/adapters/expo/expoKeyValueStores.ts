import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStore } from '../../types/platform';

/** The store can deliver a transaction while the screen is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const expoSecureStore: KeyValueStore = {
  getValue: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setValue: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
};

export const expoSettingsStore: KeyValueStore = {
  getValue: (key) => AsyncStorage.getItem(key),
  setValue: (key, value) => AsyncStorage.setItem(key, value),
};
