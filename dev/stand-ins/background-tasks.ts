import type { BackgroundTasks } from '@/ports/background-tasks';

export const backgroundTasks: BackgroundTasks = {};
