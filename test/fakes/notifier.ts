import type { Notifier } from '@/ports/notifier';

export function createFakeNotifier(): Notifier {
  return {};
}
