import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

function resolveDirectory(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  resolve: {
    alias: {
      '@': resolveDirectory('src'),
      '@dev': resolveDirectory('dev'),
      '@test': resolveDirectory('test'),
    },
  },
  test: {
    include: ['{src,server,dev,test}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
