import { type ReactNode, useSyncExternalStore } from 'react';

import type { Observable } from '@/ports/core';
import { PORTRAIT_VIEW, type ScriptedScene } from '@dev/standIns/perception/scriptedFrameSource';
import { projectObject } from '@dev/standIns/perception/scriptedScene';

const [WIDTH, HEIGHT] = [300, 400];

type Props = { scene: Observable<ScriptedScene> };

/** Draws the scripted scene in the browser, where a phone shows its camera. */
export default function ScenePicture({ scene }: Props): ReactNode {
  const { objects, isCovered } = useSyncExternalStore(scene.subscribe, scene.getState);
  const boxes = objects.map((object) => projectObject(PORTRAIT_VIEW, object));
  return (
    <svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    >
      <path d="M0 0H300V200H0Z" fill="#7C9AA3" />
      <path d="M0 200H300V400H0Z" fill="#3B4547" />
      <path d="M146 200H154L300 372V400H0V372Z" fill="#8B8F8A" />
      <path d="M0 0H60L146 170V200L0 372Z" fill="#6B5B52" />
      <path d="M300 110L170 182V200H300Z" fill="#4E5E62" />
      <path d="M20 90L50 112V190L20 188ZM78 134L98 150V193L78 192Z" fill="#2F3F45" />
      {boxes.map(({ left, top, right, bottom }, index) => (
        <path
          key={index}
          d={`M${left * WIDTH} ${top * HEIGHT}H${right * WIDTH}V${bottom * HEIGHT}H${left * WIDTH}Z`}
          fill="#1F2B2D"
        />
      ))}
      {isCovered && <path d="M0 0H300V400H0Z" />}
    </svg>
  );
}
