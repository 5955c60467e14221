import type { InstructionBanner } from '@/domain/guidance/banner';
import { hasPosition } from '@/domain/guidance/gpsSignal';
import type {
  AwayPhase,
  FollowingPhase,
  FreeWalkPhase,
  GuidanceState,
  PathEndPhase,
} from '@/domain/guidance/guidanceState';
import type { GuidedStep } from '@/domain/guidance/guidedRoute';
import { getNextStep, getNextStepDistanceM } from '@/domain/guidance/stepTiming';
import type { Formatter } from '@/i18n/formatter';
import { formatAction, formatNamedAction } from '@/i18n/guidance/formatAction';
import { formatCrossingFeatures } from '@/i18n/guidance/formatCrossing';
import { describeTarget, describeWayBack } from '@/i18n/guidance/formatDirection';
import { formatGpsStatus } from '@/i18n/guidance/formatPrompt';
import { formatDestinationSide } from '@/i18n/guidance/formatStatus';
import { capitalize, joinSentences } from '@/i18n/guidance/sentences';

const MAX_PREVIEWED_APPROACH_M = 50;
/** GPS error can keep a walker who stands at the door this far from it. */
const FINISH_OFFER_DISTANCE_M = 25;

type BannerText = Omit<InstructionBanner, 'canFinish'>;

function formatStepDetail(
  formatter: Formatter,
  step: GuidedStep,
  next: GuidedStep | undefined,
): string | null {
  const { t } = formatter;
  const features = step.crossing && formatCrossingFeatures(formatter, step.crossing, true);
  const isNextClose =
    next && next.maneuver !== 'arrive' && next.approachM <= MAX_PREVIEWED_APPROACH_M;
  const preview = isNextClose && t('guidance.step.then', { action: formatAction(formatter, next) });
  if (features) return joinSentences([features, next?.isChained === true && (preview ?? null)]);
  if (preview) return preview;
  return step.anchor === 'centerLine' ? t('guidance.instruction.mayNeedToCross') : null;
}

function formatFollowingBanner(
  formatter: Formatter,
  { motion }: GuidanceState,
  phase: FollowingPhase,
): BannerText {
  const { t } = formatter;
  const { route, warning } = phase;
  if (warning) {
    const { distanceM, action } = describeWayBack(formatter, motion, phase);
    const distance = formatter.formatShortDistance(distanceM);
    return {
      icon: 'uTurn',
      headline: t(`guidance.banner.${warning}`),
      instruction:
        warning === 'wrongWay'
          ? t('guidance.banner.turnAround')
          : t('guidance.banner.goBack', { distance, action }),
      detail: t('guidance.finishCrossingFirst'),
    };
  }
  const step = getNextStep(phase);
  const distanceM = getNextStepDistanceM(phase);
  const isInRoad = step.maneuver === 'cross' && distanceM <= 0;
  return {
    icon: step.maneuver,
    headline: isInRoad ? t('guidance.banner.crossing') : formatter.formatShortDistance(distanceM),
    instruction:
      step.maneuver === 'arrive'
        ? t('guidance.banner.arriveAt', { name: route.destination.name })
        : capitalize(formatter, formatNamedAction(formatter, step)),
    detail: formatStepDetail(formatter, step, route.steps[step.index + 1]),
  };
}

function formatAwayBanner(
  formatter: Formatter,
  { motion }: GuidanceState,
  { isOffRoute, guidedAtMs, target }: AwayPhase,
): BannerText {
  const { t } = formatter;
  const headline = t(isOffRoute ? 'guidance.banner.offRoute' : 'guidance.banner.toRoute');
  if (guidedAtMs === null) {
    const instruction = t('guidance.banner.findingRoute');
    return { icon: 'offRoute', headline, instruction, detail: null };
  }
  const { distanceM, direction } = describeTarget(formatter, motion, target.point);
  const distance = formatter.formatShortDistance(distanceM);
  const instruction = t('guidance.banner.routeDirection', { distance, direction });
  return { icon: 'offRoute', headline, instruction, detail: t('guidance.straightLine') };
}

function formatPathEndBanner(
  formatter: Formatter,
  { motion }: GuidanceState,
  { route: { destination } }: PathEndPhase,
): BannerText {
  const { t } = formatter;
  const { distanceM, direction } = describeTarget(formatter, motion, destination);
  return {
    icon: 'arrive',
    headline: t('guidance.banner.pathEnd'),
    instruction: t('guidance.banner.destinationDirection', {
      name: destination.name,
      distance: formatter.formatShortDistance(distanceM),
      direction,
    }),
    detail: t('guidance.straightLine'),
  };
}

function formatFreeWalkBanner(
  formatter: Formatter,
  state: GuidanceState,
  { streetName, current, hasMap }: FreeWalkPhase,
): BannerText {
  const { t } = formatter;
  const banner = {
    icon: 'depart',
    headline: t('guidance.banner.freeWalk'),
    instruction: t('guidance.banner.freeWalkHint'),
  } as const;
  if (!hasPosition(state.signal)) return { ...banner, detail: formatGpsStatus(formatter, state) };
  const features = current && formatCrossingFeatures(formatter, current.crossing, true);
  return {
    ...banner,
    ...(current && { icon: 'cross' }),
    instruction: streetName ?? banner.instruction,
    detail: features || (hasMap ? null : t('guidance.freeWalk.withoutMap')),
  };
}

function formatBannerText(formatter: Formatter, state: GuidanceState): BannerText {
  const { t } = formatter;
  const { phase, signal } = state;
  if (phase.name === 'freeWalk') return formatFreeWalkBanner(formatter, state, phase);
  if (phase.name === 'arrived') {
    return {
      icon: 'arrive',
      headline: t('guidance.banner.arrived'),
      instruction: phase.route.destination.name,
      detail: formatDestinationSide(formatter, phase.route),
    };
  }
  if (phase.name === 'waiting' || !hasPosition(signal)) {
    const key = signal.status === 'lost' || signal.status === 'revoked' ? signal.status : 'waiting';
    const instruction = t(`guidance.banner.${key}Hint`);
    return { icon: 'gps', headline: t(`guidance.banner.${key}`), instruction, detail: null };
  }
  if (phase.name === 'following') return formatFollowingBanner(formatter, state, phase);
  if (phase.name === 'away') return formatAwayBanner(formatter, state, phase);
  return formatPathEndBanner(formatter, state, phase);
}

export function formatBanner(formatter: Formatter, state: GuidanceState): InstructionBanner {
  const { phase } = state;
  const isNearEnd =
    phase.name === 'following' &&
    phase.route.line.lengthM - phase.match.offsetM <= FINISH_OFFER_DISTANCE_M &&
    !state.motion.isWalking;
  return {
    ...formatBannerText(formatter, state),
    canFinish: phase.name === 'pathEnd' || isNearEnd,
  };
}
