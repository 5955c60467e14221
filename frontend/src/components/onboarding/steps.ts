import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const STEP_NAMES = [
  'WelcomeStep',
  'NoticeStep',
  'PermissionsStep',
  'MountStep',
  'WarningSoundStep',
  'AccountStep',
] as const;

type StepName = (typeof STEP_NAMES)[number];
type StepParamList = Record<StepName, undefined>;
export type StepProps = NativeStackScreenProps<StepParamList>;

export const StepStack = createNativeStackNavigator<StepParamList>();
