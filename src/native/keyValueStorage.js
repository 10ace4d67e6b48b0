import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Not encrypted: callers encrypt what is sensitive before they store it. */
export const keyValueStorage = createAsyncStorage('dropline');
