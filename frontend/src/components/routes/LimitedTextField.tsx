import type { ComponentProps, ReactNode } from 'react';

import TextField from '@/components/common/TextField';
import DictationButton from '@/components/voice/DictationButton';
import { countCharacters, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/routes/userText';
import { useFormatter } from '@/hooks/useFormatter';
import { formatErrorCode } from '@/i18n/routes/formatRouteError';

const FIELDS = {
  name: { labelKey: 'routes.name.label', limit: MAX_NAME_LENGTH, errorCode: 'nameTooLong' },
  note: { labelKey: 'routes.hazard.note', limit: MAX_NOTE_LENGTH, errorCode: 'noteTooLong' },
} as const;

type Props = Pick<ComponentProps<typeof TextField>, 'error' | 'onSubmitEditing'> & {
  field: keyof typeof FIELDS;
  value: string;
  onChangeText: (text: string) => void;
};

/** A route name or a hazard note. `maxLength` is not used: it counts code units and cuts silently. */
export default function LimitedTextField({ field, error, ...inputProps }: Props): ReactNode {
  const formatter = useFormatter();
  const { labelKey, limit, errorCode } = FIELDS[field];
  const { value, onChangeText } = inputProps;
  const length = countCharacters(value);
  const isNote = field === 'note';

  return (
    <TextField
      {...inputProps}
      label={formatter.t(labelKey)}
      hint={formatter.t('common.characterCount', { length, limit })}
      error={length > limit ? formatErrorCode(formatter, errorCode) : error}
      multiline={isNote}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      control={
        <DictationButton
          // A dictated name replaces the suggestion; a dictated note continues the typed one.
          onText={(text) => onChangeText(isNote ? `${value} ${text}`.trim() : text)}
        />
      }
    />
  );
}
