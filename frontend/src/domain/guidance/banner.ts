import type { Maneuver } from '@/domain/guidance/routePlan';

/** The current instruction as the Navigate header and the notification show it. */
export type InstructionBanner = {
  icon: Maneuver | 'offRoute' | 'gps';
  /** A distance such as "40 m", or a state such as "Off route". */
  headline: string;
  instruction: string;
  detail: string | null;
  /** The path ends short of the destination, or the walker has stopped close to it. */
  canFinish: boolean;
};
