import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import GestureIllustration from '@/components/gestures/GestureIllustration';
import type { HeadGesture } from '@/domain/gestures/recognizeGesture';
import { useFormatter } from '@/hooks/useFormatter';
import { useGestureAvailability } from '@/hooks/useGestureAvailability';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

const GESTURES = ['nod', 'shake'] as const;
const GESTURE_ICONS = { nod: 'arrow-up-down-bold', shake: 'arrow-left-right-bold' } as const;

export default function GestureTestScreen({ navigation }: ScreenProps<'GestureTest'>): ReactNode {
  const { t } = useFormatter();
  const { announcer } = useServices();
  const [recognizedGestures, setRecognizedGestures] = useState<HeadGesture[]>([]);
  const nextGesture = GESTURES.find((gesture) => !recognizedGestures.includes(gesture));

  const availability = useGestureAvailability((gesture) => {
    setRecognizedGestures((gestures) => [...new Set([...gestures, gesture])]);
    announcer.announce({
      key: 'gestureTest',
      kind: 'gestureTest',
      priority: 'object',
      earcon: 'confirm',
      getText: () => t(`gestures.test.recognized.${gesture}`),
    });
  });

  if (availability !== 'connected') {
    return (
      <Screen title={t('gestures.test.title')} onBack={navigation.goBack}>
        <StatusView
          icon="earbuds-off"
          tone="warning"
          title={t('gestures.test.unavailableTitle')}
          message={t(`gestures.availability.${availability}`)}
          isSpoken
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </StatusView>
      </Screen>
    );
  }

  const footer = !nextGesture && (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        label={t('gestures.test.again')}
        tone="text"
        onPress={() => setRecognizedGestures([])}
      />
    </>
  );
  return (
    <Screen title={t('gestures.test.title')} onBack={navigation.goBack} footer={footer}>
      <StatusView
        isSpoken
        icon="check-bold"
        illustration={nextGesture && <GestureIllustration gesture={nextGesture} />}
        title={t(`gestures.test.prompt.${nextGesture ?? 'done'}`)}
        message={t(`gestures.test.detail.${nextGesture ?? 'done'}`)}
      />
      <Card>
        {GESTURES.map((gesture) => {
          const isRecognized = recognizedGestures.includes(gesture);
          return (
            <ListRow
              key={gesture}
              icon={isRecognized ? 'check-bold' : GESTURE_ICONS[gesture]}
              tone={isRecognized ? 'solid' : 'primary'}
              title={t(`gestures.test.${isRecognized ? 'recognized' : 'name'}.${gesture}`)}
              subtitle={t(`gestures.test.meaning.${gesture}`)}
            />
          );
        })}
      </Card>
    </Screen>
  );
}
