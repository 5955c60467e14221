import type { IconName } from '@/components/common/Icon';
import type { DetectionStatus } from '@/services/perception/perceptionState';
import type { Tone } from '@/styles/theme';

type Appearance = {
  icon: IconName;
  tone: Tone;
  chip: 'starting' | 'on' | 'paused' | 'off' | 'unavailable';
};

export const STATUS_APPEARANCES: Record<Exclude<DetectionStatus, 'idle'>, Appearance> = {
  starting: { icon: 'camera-outline', tone: 'neutral', chip: 'starting' },
  on: { icon: 'radar', tone: 'primary', chip: 'on' },
  turnedAway: { icon: 'screen-rotation', tone: 'warning', chip: 'paused' },
  obscured: { icon: 'eye-off', tone: 'warning', chip: 'paused' },
  off: { icon: 'camera-off', tone: 'warning', chip: 'off' },
  noPermission: { icon: 'camera-lock', tone: 'danger', chip: 'unavailable' },
  unavailable: { icon: 'camera-off', tone: 'danger', chip: 'unavailable' },
};
