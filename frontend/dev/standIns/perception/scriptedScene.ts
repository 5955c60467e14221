import {
  CAMERA_HEIGHT_M,
  FULL_FRAME,
  getRay,
  intersectBoxes,
  projectPoint,
} from '@/domain/perception/cameraGeometry';
import { GRID_SIZE } from '@/domain/perception/depthGrid';
import type { ClassLabel } from '@/domain/perception/objectClasses';
import { SIDES, type SurfaceFrame } from '@/domain/perception/surfaces';
import type { Box, CameraView, LabeledBox, Side, SquareMap } from '@/domain/perception/types';

const BACKGROUND_DISTANCE_M = 40;
/** The real model's output has no unit. */
const DEPTH_SCALE = 2000;
const DEPTH_OFFSET = 100;
/** As the real model does, put a hanging object several times too far away. */
const HANGING_DISTANCE_FACTOR = 4;
const ROAD_CLASS_INDEX = 7;
const SIDEWALK_CLASS_INDEX = 12;
const GROUND_LUMINANCE = 128;

/** An upright rectangle that faces the camera. The detector does not see one without a `label`. */
export type ScriptedObject = {
  label: ClassLabel | null;
  rightM: number;
  forwardM: number;
  widthM: number;
  bottomM: number;
  topM: number;
};

const AHEAD = { rightM: 0, forwardM: 2, bottomM: 0 };

export const SCRIPTED_OBJECTS = {
  bicycle: { ...AHEAD, label: 'bicycle', widthM: 0.6, topM: 1.05, rightM: 0.7 },
  person: { ...AHEAD, label: 'person', widthM: 0.5, topM: 1.7, forwardM: 3.5 },
  dog: { ...AHEAD, label: 'dog', widthM: 0.4, topM: 0.6, rightM: -0.4, forwardM: 1.6 },
  bench: { ...AHEAD, label: 'bench', widthM: 1.5, topM: 0.85, rightM: -2, forwardM: 8 },
  pole: { ...AHEAD, label: null, widthM: 0.15, topM: 3, forwardM: 3 },
  barrier: { ...AHEAD, label: null, widthM: 1.6, topM: 1.1, rightM: 0.5, forwardM: 3.5 },
  board: { ...AHEAD, label: null, widthM: 0.6, bottomM: 1.1, topM: 1.5 },
} satisfies Record<string, ScriptedObject>;

export function projectObject(view: CameraView, object: ScriptedObject): Box {
  const projectCorner = (side: number, heightM: number): { x: number; y: number } =>
    projectPoint(view, {
      right: object.rightM + (side * object.widthM) / 2,
      up: heightM - CAMERA_HEIGHT_M,
      forward: object.forwardM,
    });
  const topLeft = projectCorner(-1, object.topM);
  const bottomRight = projectCorner(1, object.bottomM);
  return intersectBoxes(FULL_FRAME, {
    left: topLeft.x,
    top: topLeft.y,
    right: bottomRight.x,
    bottom: bottomRight.y,
  });
}

/** Returns what an ideal detector would. */
export function renderBoxes(view: CameraView, objects: ScriptedObject[]): LabeledBox[] {
  return objects.flatMap((object) => {
    const box = projectObject(view, object);
    const isInFrame = box.right > box.left && box.bottom > box.top;
    return object.label && isInFrame ? [{ ...box, label: object.label, score: 0.8 }] : [];
  });
}

/** Returns the relative inverse depth of `objects` on level ground. */
export function renderDepth(view: CameraView, objects: ScriptedObject[]): SquareMap<Float32Array> {
  const values = new Float32Array(GRID_SIZE * GRID_SIZE);
  const boxes = objects.map((object) => projectObject(view, object));
  for (let row = 0; row < GRID_SIZE; row++) {
    const y = (row + 0.5) / GRID_SIZE;
    const { up, forward } = getRay(view, 0.5, y);
    const background = Math.max(-up / CAMERA_HEIGHT_M, 1 / BACKGROUND_DISTANCE_M);
    for (let column = 0; column < GRID_SIZE; column++) {
      const x = (column + 0.5) / GRID_SIZE;
      const inverseDepths = objects.map(({ forwardM, bottomM }, index) => {
        const { left, top, right, bottom } = boxes[index]!;
        const isInside = x >= left && x < right && y >= top && y < bottom;
        return isInside ? forward / (forwardM * (bottomM > 0 ? HANGING_DISTANCE_FACTOR : 1)) : 0;
      });
      values[row * GRID_SIZE + column] =
        DEPTH_OFFSET + DEPTH_SCALE * Math.max(background, ...inverseDepths);
    }
  }
  return { size: GRID_SIZE, values };
}

/** Returns one column for each side: road on `roadSides` and sidewalk elsewhere. */
export function renderSurfaces(roadSides: Side[]): SurfaceFrame {
  const row = SIDES.map((side) =>
    roadSides.includes(side) ? ROAD_CLASS_INDEX : SIDEWALK_CLASS_INDEX,
  );
  return {
    image: { width: 1, height: 1, pixels: new Uint8Array(3).fill(GROUND_LUMINANCE) },
    classes: { size: SIDES.length, values: Int32Array.from(SIDES.flatMap(() => row)) },
  };
}
