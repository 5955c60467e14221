export type PerceptionAdapters = object;
