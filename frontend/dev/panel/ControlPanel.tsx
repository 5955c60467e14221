import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import PerceptionControls from '@dev/panel/PerceptionControls';
import SceneControls from '@dev/panel/SceneControls';
import WalkerControls from '@dev/panel/WalkerControls';
import type { Preview } from '@dev/preview/createPreview';

const TRANSCRIPT_LINE_COUNT = 20;

type Props = { preview: Preview };

export default function ControlPanel({ preview }: Props): ReactNode {
  const transcript = useStore(preview.standIns.transcript);
  return (
    <>
      <WalkerControls preview={preview} />
      <PerceptionControls preview={preview} />
      <SceneControls preview={preview} />
      <fieldset>
        <legend>Transcript, newest first</legend>
        <ol reversed start={transcript.length}>
          {transcript
            .slice(-TRANSCRIPT_LINE_COUNT)
            .reverse()
            .map(({ text, startedAtMs }) => (
              <li key={`${startedAtMs} ${text}`}>{text}</li>
            ))}
        </ol>
      </fieldset>
    </>
  );
}
