type ObjectClass = {
  /** The detector's output index. */
  classIndex: number;
  /** Typical height, which gives a distance when the object's foot is out of view. */
  heightM: number;
  /** A fixed roadside object, named after a crossing for orientation. */
  isRoadside?: true;
};

/** The COCO classes that matter to a pedestrian. Others are left to the depth model. */
export const OBJECT_CLASSES = {
  person: { classIndex: 0, heightM: 1.7 },
  bicycle: { classIndex: 1, heightM: 1.05, isRoadside: true },
  car: { classIndex: 2, heightM: 1.5 },
  motorcycle: { classIndex: 3, heightM: 1.15, isRoadside: true },
  bus: { classIndex: 5, heightM: 3.1 },
  train: { classIndex: 6, heightM: 3.5 },
  truck: { classIndex: 7, heightM: 2.6 },
  trafficLight: { classIndex: 9, heightM: 0.7 },
  fireHydrant: { classIndex: 10, heightM: 0.8, isRoadside: true },
  stopSign: { classIndex: 12, heightM: 0.75, isRoadside: true },
  parkingMeter: { classIndex: 13, heightM: 1.4, isRoadside: true },
  bench: { classIndex: 14, heightM: 0.85, isRoadside: true },
  dog: { classIndex: 17, heightM: 0.6 },
  horse: { classIndex: 18, heightM: 1.9 },
  umbrella: { classIndex: 27, heightM: 0.5 },
  suitcase: { classIndex: 32, heightM: 0.7 },
  chair: { classIndex: 61, heightM: 0.85, isRoadside: true },
  plant: { classIndex: 63, heightM: 0.9, isRoadside: true },
  table: { classIndex: 66, heightM: 0.75, isRoadside: true },
} satisfies Record<string, ObjectClass>;

export type ClassLabel = keyof typeof OBJECT_CLASSES;

/** `obstacle` is anything that only the depth model sees, such as a pole, a board or a wall. */
export type ObjectLabel = ClassLabel | 'obstacle';
