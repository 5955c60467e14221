import { type ComponentProps, useState } from 'react';

import type LimitedTextField from '@/components/routes/LimitedTextField';
import { countCharacters, MAX_NAME_LENGTH } from '@/domain/routes/userText';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Options = {
  initialName: string;
  saveName: (name: string) => Promise<void>;
  successKey: 'routes.name.renamed' | 'routes.save.done';
  onSuccess: () => void;
};

type RouteNameForm = {
  fieldProps: ComponentProps<typeof LimitedTextField>;
  hasChanges: boolean;
  isBusy: boolean;
  submit: () => void;
};

/** A failed save keeps the typed name and shows its error under the field. */
export function useRouteNameForm({
  initialName,
  saveName,
  successKey,
  onSuccess,
}: Options): RouteNameForm {
  const { t } = useFormatter();
  const { messages } = useServices();
  const { isBusy, runChange } = useRouteChange();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function showError(errorText: string): void {
    // The field speaks an error when it appears, so only one that it already shows is spoken here.
    if (errorText === error || countCharacters(name) > MAX_NAME_LENGTH) messages.speak(errorText);
    setError(errorText);
  }

  function submitName(): void {
    const successText = t(successKey, { name: name.trim() });
    void runChange(() => saveName(name), { successText, onSuccess, onError: showError });
  }

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  return {
    fieldProps: {
      field: 'name',
      value: name,
      error,
      onChangeText: changeName,
      onSubmitEditing: submitName,
    },
    hasChanges: name !== initialName,
    isBusy,
    submit: submitName,
  };
}
