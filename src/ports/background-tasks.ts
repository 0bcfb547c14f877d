export type BackgroundTasks = object;
