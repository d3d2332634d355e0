import { createMMKV } from 'react-native-mmkv';

export const mmkvStore = createMMKV({ id: 'third-pass' });
