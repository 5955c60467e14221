import type { Announcement, Earcon } from '@/domain/announcements/announcement';
import type { GuidedRoute } from '@/domain/guidance/guidedRoute';
import type { Prompt, StepPrompt } from '@/domain/guidance/prompt';
import type { Maneuver } from '@/domain/guidance/routePlan';

export type PromptDelivery = Omit<Announcement, 'getText' | 'onFinish'>;

const TURN_EARCONS: Partial<Record<Maneuver, Earcon>> = {
  slightLeft: 'turnLeft',
  left: 'turnLeft',
  sharpLeft: 'turnLeft',
  slightRight: 'turnRight',
  right: 'turnRight',
  sharpRight: 'turnRight',
};

const KIND_EARCONS: Partial<Record<Prompt['kind'], Earcon>> = {
  confirm: 'confirm',
  backOnRoute: 'confirm',
  crossing: 'crossing',
  nearbyCrossing: 'crossing',
  missedTurn: 'offRoute',
  wrongWay: 'offRoute',
  offRoute: 'offRoute',
  pathEnd: 'arrival',
  arrival: 'arrival',
};

/** A walk may begin or be rejoined at a kerb, and the walker must still learn which way to face. */
const AUDIBLE_WHILE_CROSSING: Prompt['kind'][] = [
  'depart',
  'backOnRoute',
  'repeat',
  'offRoute',
  'nearbyCrossing',
];

/** The public kind of the prompts that are variants of another. */
const KIND_ALIASES: Partial<Record<Prompt['kind'], string>> = {
  summary: 'depart',
  nearbyCrossing: 'crossing',
};

function getStepDelivery(prompt: StepPrompt, route: GuidedRoute | null): Partial<PromptDelivery> {
  const { kind, stepIndexes, isReminder } = prompt;
  const firstStep = route?.steps[stepIndexes[0] ?? -1];
  const turnEarcon = kind === 'execute' && firstStep && TURN_EARCONS[firstStep.maneuver];
  return {
    key: `${kind}/${stepIndexes.join('-')}`,
    stepIndexes,
    // A step that the walker has not heard of is a greater danger than speech near a kerb.
    isAudibleWhileCrossing: stepIndexes.length > 0 && kind !== 'prepare' && !isReminder,
    ...(turnEarcon && { earcon: turnEarcon }),
  };
}

function getStepIndexes(prompt: Prompt, route: GuidedRoute | null): number[] {
  if (prompt.kind === 'depart') return prompt.stepIndex === 1 ? [0, 1] : [prompt.stepIndex];
  const isLast = prompt.kind === 'arrival' || prompt.kind === 'pathEnd';
  return isLast && route ? [route.steps.length - 1] : [];
}

/** Returns how the scheduler ranks, sounds and replaces `prompt`. */
export function getPromptDelivery(prompt: Prompt, route: GuidedRoute | null): PromptDelivery {
  const isInformation =
    prompt.kind === 'summary' || (prompt.kind === 'progress' && !prompt.isOverdue);
  return {
    key: prompt.kind,
    kind: KIND_ALIASES[prompt.kind] ?? prompt.kind,
    priority: isInformation ? 'information' : 'turnPrompt',
    isResumable: prompt.kind === 'summary',
    earcon: KIND_EARCONS[prompt.kind],
    isAudibleWhileCrossing:
      AUDIBLE_WHILE_CROSSING.includes(prompt.kind) ||
      (prompt.kind === 'summary' && prompt.startsAtKerb),
    stepIndexes: getStepIndexes(prompt, route),
    ...('stepIndexes' in prompt && getStepDelivery(prompt, route)),
  };
}
