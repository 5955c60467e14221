export type AccountAdapters = object;
