import type { BackgroundTasks } from '@/ports/background-tasks';

export function createFakeBackgroundTasks(): BackgroundTasks {
  return {};
}
