import type { TextStyle } from 'react-native';

import { fontFamilies } from './typography';

export const recoveryCodeTextStyle: TextStyle = {
  fontFamily: fontFamilies.mono,
  fontSize: 20,
  lineHeight: 34,
};
