import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import SwitchRow from '@/components/common/SwitchRow';
import HazardTypePicker from '@/components/routes/HazardTypePicker';
import LimitedTextField from '@/components/routes/LimitedTextField';
import type { HazardInput } from '@/domain/routes/hazardEdits';
import { CONFIRMATION_INTERVAL_DAYS } from '@/domain/routes/hazardWatch';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';

/** With a type preselected, a walker can mark a hazard in two presses. */
const NEW_HAZARD: HazardInput = { type: 'other', note: '', temporary: false };

type Props = {
  title: string;
  subtitle?: string;
  initialInput?: HazardInput;
  onSave: (input: HazardInput) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
};

/** A whole screen. It closes after saving, and asks before it drops what was entered. */
export default function HazardForm({
  title,
  subtitle,
  initialInput = NEW_HAZARD,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { isBusy, runChange } = useRouteChange();
  const [type, setType] = useState(initialInput.type);
  const [note, setNote] = useState(initialInput.note);
  const [temporary, setTemporary] = useState(initialInput.temporary);

  const hasChanges =
    type !== initialInput.type ||
    note !== initialInput.note ||
    temporary !== initialInput.temporary;
  const { closeScreen, dialog } = useDiscardGuard(hasChanges);

  function saveHazard(): void {
    void runChange(() => onSave({ type, note, temporary }), {
      successText: t('routes.hazard.saved'),
      onSuccess: closeScreen,
    });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onClose={navigation.goBack}
      footer={<Button label={t('routes.hazard.save')} isBusy={isBusy} onPress={saveHazard} />}
    >
      {children}
      <HazardTypePicker value={type} onChange={setType} />
      <LimitedTextField field="note" value={note} onChangeText={setNote} />
      <Card>
        <SwitchRow
          icon="clock-outline"
          title={t('routes.hazard.temporary')}
          subtitle={t('routes.hazard.temporaryDetail', { count: CONFIRMATION_INTERVAL_DAYS })}
          isOn={temporary}
          onChange={setTemporary}
        />
      </Card>
      {dialog}
    </Screen>
  );
}
