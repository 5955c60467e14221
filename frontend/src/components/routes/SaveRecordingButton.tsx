import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import { useCurrentRecording } from '@/hooks/routes/useRecordings';
import { useFormatter } from '@/hooks/useFormatter';

export default function SaveRecordingButton(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const recording = useCurrentRecording();
  if (!recording) return null;

  return (
    <Button
      label={t('routes.save.title')}
      icon="bookmark-plus-outline"
      onPress={() => navigation.navigate('SaveRouteOnArrival', { recordingId: recording.id })}
    />
  );
}
