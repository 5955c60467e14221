import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import SwitchRow from '@/components/common/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';
import { formatDiagnostics } from '@/services/support/formatDiagnostics';

export default function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const { t } = useFormatter();
  const services = useServices();
  const { support } = services.adapters;
  const [includesDiagnostics, setIncludesDiagnostics] = useState(false);
  const [hasNoMailApp, setHasNoMailApp] = useState(false);
  const address = support.emailAddress;
  const texts = t('settings.support', { returnObjects: true, address });

  if (address === null) {
    return (
      <Screen title={texts.title} onBack={navigation.goBack}>
        <StatusView
          icon="email-off-outline"
          title={texts.unavailable.title}
          message={texts.unavailable.text}
        />
      </Screen>
    );
  }

  function composeMail(recipient: string): void {
    const diagnostics = includesDiagnostics ? formatDiagnostics(services) : null;
    setHasNoMailApp(false);
    support.composeMail({ recipient, subject: texts.subject, diagnostics }).catch(() => {
      setHasNoMailApp(true);
      services.messages.speak(`${texts.noMailApp.title}\n${texts.noMailApp.text}`);
    });
  }

  return (
    <Screen
      title={texts.title}
      subtitle={texts.subtitle}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="email-edit-outline"
          label={texts.compose}
          onPress={() => composeMail(address)}
        />
      }
    >
      {hasNoMailApp && <Notice icon="email-off-outline" {...texts.noMailApp} />}
      <Card>
        <ListRow icon="at" title={texts.address} subtitle={address} />
        <SwitchRow
          icon="paperclip"
          title={texts.diagnostics.title}
          subtitle={texts.diagnostics.text}
          isOn={includesDiagnostics}
          onChange={setIncludesDiagnostics}
        />
      </Card>
    </Screen>
  );
}
