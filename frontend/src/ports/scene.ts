export type SceneAdapters = object;
