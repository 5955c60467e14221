import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import { useFinishedRecordings } from '@/hooks/routes/useRecordings';
import { useFormatter } from '@/hooks/useFormatter';
import { formatRecordingName } from '@/i18n/routes/formatRoute';

/** Recordings that the user has neither saved nor discarded, as after the app was killed. */
export default function UnsavedRecordings(): ReactNode {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const recordings = useFinishedRecordings();
  if (recordings.length === 0) return null;

  return (
    <Card>
      {recordings.map((recording) => (
        <LinkRow
          key={recording.id}
          icon="record-circle"
          tone="accent"
          title={formatter.t('routes.save.unsaved')}
          subtitle={formatRecordingName(formatter, recording)}
          onPress={() => navigation.navigate('SaveRoute', { recordingId: recording.id })}
        />
      ))}
    </Card>
  );
}
