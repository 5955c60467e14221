import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Checkbox from '@dev/panel/Checkbox';
import type { Preview } from '@dev/preview/createPreview';

const SLIDERS = [
  { name: 'speedMps', label: 'Speed (m/s)', min: 0.5, max: 3, step: 0.1 },
  { name: 'gpsNoiseM', label: 'GPS noise (m)', min: 0, max: 30, step: 1 },
] as const;

type Props = { preview: Preview };

export default function WalkerControls({ preview }: Props): ReactNode {
  const { walker, standIns, skipTime } = preview;
  const settings = useStore(walker.settings);
  const isOnline = useStore(standIns.isOnline);
  const isForeground = useStore(standIns.isForeground);
  const { setState } = walker.settings;

  return (
    <fieldset>
      <legend>Walker</legend>
      <Checkbox
        label="Walking"
        isChecked={settings.isWalking}
        onChange={(isWalking) => setState({ isWalking })}
      />
      <Checkbox
        label="GPS signal"
        isChecked={settings.hasGpsSignal}
        onChange={(hasGpsSignal) => setState({ hasGpsSignal })}
      />
      <Checkbox label="Online" isChecked={isOnline} onChange={standIns.isOnline.setState} />
      <Checkbox
        label="Unlocked"
        isChecked={isForeground}
        onChange={standIns.isForeground.setState}
      />
      {SLIDERS.map(({ name, label, ...range }) => (
        <label key={name}>
          {label}{' '}
          <input
            type="range"
            {...range}
            value={settings[name]}
            onChange={(event) => setState({ [name]: event.target.valueAsNumber })}
          />{' '}
          {settings[name]}
        </label>
      ))}
      <button onClick={walker.takeWrongTurn}>Take a wrong turn</button>
      <button onClick={() => skipTime(30_000)}>Skip 30 s</button>
    </fieldset>
  );
}
