import { expect, test } from 'vitest';

import { listForbiddenSources } from '../../scripts/bundle-rules';

test.each([
  '/dev/stand-ins/billing.ts',
  '/test/fakes/billing.ts',
  '/src/lib/money.test.ts',
  '/node_modules/@expo-google-fonts/inter-tight/900Black/InterTight_900Black.ttf',
  '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
])('a production bundle must not hold %s', (source) => {
  expect(
    listForbiddenSources(['__prelude__', '\0shim:a/b.js', '/index.ts', '/src/lib/money.ts', source]),
  ).toEqual([source]);
});
