import { type FormEvent, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import Checkbox from '@dev/panel/Checkbox';
import type { Preview } from '@dev/preview/createPreview';
import { DOWNLOAD_FAULTS, type DownloadFault } from '@dev/standIns/scene/modelFilesStandIn';

type Props = { preview: Preview };

export default function SceneControls({ preview }: Props): ReactNode {
  const { headMotion, modelFiles, speechRecognizer } = preview.standIns;
  const isListening = useStore(preview.services.voiceInput.store) !== null;
  const [hasEarbuds, setHasEarbuds] = useState(false);
  const [speech, setSpeech] = useState('');

  function connectEarbuds(isConnected: boolean): void {
    setHasEarbuds(isConnected);
    headMotion.setConnected(isConnected);
  }

  function submitSpeech(event: FormEvent): void {
    event.preventDefault();
    speechRecognizer.emitResult({ text: speech });
  }

  return (
    <fieldset>
      <legend>Gestures, voice and local model</legend>
      <Checkbox label="Earbuds connected" isChecked={hasEarbuds} onChange={connectEarbuds} />
      <button disabled={!hasEarbuds} onClick={() => headMotion.performGesture('nod')}>
        Nod
      </button>
      <button disabled={!hasEarbuds} onClick={() => headMotion.performGesture('shake')}>
        Shake
      </button>
      <form onSubmit={submitSpeech}>
        <input
          aria-label="Speech"
          placeholder="Type, then press a microphone"
          value={speech}
          onChange={(event) => setSpeech(event.target.value)}
        />
        <button disabled={!isListening || !speech}>Say it</button>
      </form>
      <label>
        Download fault{' '}
        <select onChange={(event) => modelFiles.setFault(event.target.value as DownloadFault)}>
          {DOWNLOAD_FAULTS.map((fault) => (
            <option key={fault}>{fault}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
