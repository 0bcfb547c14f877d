import type { Clipboard } from '@/ports/clipboard';

export function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    readText: async () => content,
    async writeText(text) {
      content = text;
    },
  };
}
