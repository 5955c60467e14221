import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import Screen from '@/components/common/Screen';
import WrapRow from '@/components/common/WrapRow';
import LimitedTextField from '@/components/routes/LimitedTextField';
import MapPreview from '@/components/routes/MapPreview';
import { buildRecordedGeometry } from '@/domain/routes/recordedGeometry';
import type { Recording } from '@/domain/routes/recording';
import { formatTimestamp } from '@/domain/routes/savedRoute';
import { useRouteNameForm } from '@/hooks/routes/useRouteNameForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatRecordingName } from '@/i18n/routes/formatRoute';

const MAP_HEIGHT = 240;

type Props = { recording: Recording; canDiscard: boolean };

/** A whole screen. Closing it decides nothing: the recording stays until saved or discarded. */
export default function SaveRouteForm({ recording, canDiscard }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { walkRecorder, routeRepository } = useServices();
  const draft = useStore(routeRepository.store, ({ visibleRoutes }) =>
    visibleRoutes.find(({ id }) => id === recording.id),
  );
  const hazards = draft?.activeHazards ?? [];
  const geometry = useMemo(
    () => buildRecordedGeometry(recording, formatTimestamp(recording.startedAtMs)),
    [recording],
  );
  const { fieldProps, hasChanges, isBusy, submit } = useRouteNameForm({
    initialName: formatRecordingName(formatter, recording),
    saveName: (name) => walkRecorder.save(recording, name),
    successKey: 'routes.save.done',
    onSuccess: () => closeScreen(),
  });
  const { closeScreen, dialog } = useDiscardGuard(hasChanges);

  function discardRecording(): void {
    closeScreen();
    void walkRecorder.discard(recording.id);
  }

  return (
    <Screen
      title={t('routes.save.title')}
      subtitle={t(recording.hasArrived ? 'routes.save.arrived' : 'routes.save.endedEarly')}
      onClose={navigation.goBack}
      footer={
        <>
          <Button label={t('routes.save.title')} isBusy={isBusy} onPress={submit} />
          {canDiscard && (
            <Button
              label={t('routes.save.discard')}
              tone="text"
              isDisabled={isBusy}
              onPress={discardRecording}
            />
          )}
        </>
      }
    >
      <LimitedTextField {...fieldProps} />
      {geometry && (
        <>
          <WrapRow>
            <Chip
              icon="map-marker-path"
              label={formatter.formatShortDistance(geometry.lengthM)}
              accessibleName={formatter.formatSpokenDistance(geometry.lengthM)}
            />
            {hazards.length > 0 && (
              <Chip
                icon="alert-outline"
                tone="warning"
                label={t('routes.facts.hazardCount', { count: hazards.length })}
              />
            )}
          </WrapRow>
          <MapPreview points={geometry.points} hazards={hazards} height={MAP_HEIGHT} />
        </>
      )}
      {dialog}
    </Screen>
  );
}
