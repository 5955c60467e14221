import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LightColor } from '@/domain/perception/types';
import Checkbox from '@dev/panel/Checkbox';
import type { Preview } from '@dev/preview/createPreview';
import { SCRIPTED_OBJECTS, type ScriptedObject } from '@dev/standIns/perception/scriptedScene';

const OBJECT_BUTTONS: Record<string, ScriptedObject> = {
  'Bicycle on the right': SCRIPTED_OBJECTS.bicycle,
  'Person ahead': SCRIPTED_OBJECTS.person,
  Pole: SCRIPTED_OBJECTS.pole,
  Barrier: SCRIPTED_OBJECTS.barrier,
  'Hanging board': SCRIPTED_OBJECTS.board,
};

type Props = { preview: Preview };

export default function PerceptionControls({ preview }: Props): ReactNode {
  const { services, standIns } = preview;
  const { scene } = standIns.frameSource;
  const { light, isCovered, hasFailed, roadSides } = useStore(scene);
  const { rollDeg } = useStore(standIns.tilt);

  function addObject(object: ScriptedObject): void {
    const approachSpeedMps = services.navigationSession.store.getState().walk?.speedMps ?? 0;
    scene.setState(({ objects }) => ({ objects: [...objects, object], approachSpeedMps }));
  }

  return (
    <fieldset>
      <legend>Camera</legend>
      {Object.entries(OBJECT_BUTTONS).map(([label, object]) => (
        <button key={label} onClick={() => addObject(object)}>
          {label}
        </button>
      ))}
      <button onClick={() => scene.setState({ objects: [] })}>Remove objects</button>
      <label>
        Pedestrian light{' '}
        <select
          value={light ?? ''}
          onChange={({ target }) =>
            scene.setState({ light: (target.value || null) as LightColor | null })
          }
        >
          <option value="">None</option>
          <option value="red">Red</option>
          <option value="green">Green</option>
        </select>
      </label>
      <Checkbox
        label="Road on the left"
        isChecked={roadSides.includes('left')}
        onChange={(isChecked) => scene.setState({ roadSides: isChecked ? ['left'] : [] })}
      />
      <Checkbox
        label="Phone rotated 90°"
        isChecked={rollDeg !== 0}
        onChange={(isChecked) => standIns.tilt.setState({ rollDeg: isChecked ? 90 : 0 })}
      />
      <Checkbox
        label="Lens covered"
        isChecked={isCovered}
        onChange={(isChecked) => scene.setState({ isCovered: isChecked })}
      />
      <Checkbox
        label="Model failure"
        isChecked={hasFailed}
        onChange={(isChecked) => scene.setState({ hasFailed: isChecked })}
      />
    </fieldset>
  );
}
