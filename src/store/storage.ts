import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Settings of the device, which persist after sign-out. */
export const deviceStorage = createAsyncStorage('device');

/** Data of the signed-in user. Sign-out clears all of it. */
export const userStorage = createAsyncStorage('user');
