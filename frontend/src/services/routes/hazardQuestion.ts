import { createStore } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/geo/types';
import type { Walk } from '@/domain/guidance/walk';
import {
  advancePass,
  findNearbyHazards,
  hasPassed,
  type HazardPass,
  isConfirmationDue,
  startPass,
} from '@/domain/routes/hazardWatch';
import type { Hazard } from '@/domain/routes/savedRoute';
import { formatRouteError } from '@/i18n/routes/formatRouteError';
import type { Observable, Unsubscribe } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { RouteBook } from '@/services/routes/routeBook';
import type { RouteRepository } from '@/services/routes/routeRepository';
import { observeWalks, type WalkObserver } from '@/services/routes/walkEvents';

const ANNOUNCEMENT_KEY = 'hazardQuestion';
const ANSWER_TIMEOUT_MS = 30_000;
/** Farther from a hazard than this, the walker no longer remembers it well enough to answer. */
const MAX_QUESTION_DISTANCE_M = 100;

/** Asks "still there?" after the walker passes a temporary hazard that is due for confirmation. */
export interface HazardQuestionService {
  /** The hazard that the open question is about. An unanswered question keeps the hazard. */
  store: Observable<Hazard | null>;
  answer(isStillThere: boolean): void;
}

export function createHazardQuestion(
  {
    adapters: { clock },
    navigationSession,
    announcer,
    messages,
    getFormatter,
  }: BaseServices & GuidanceServices,
  repository: RouteRepository,
  routeBook: RouteBook,
): HazardQuestionService {
  const store = createStore<Hazard | null>(() => null);
  let deadlineMs = 0;
  let cancelTimeout: Unsubscribe | undefined;

  function closeQuestion(): void {
    cancelTimeout?.();
    store.setState(null, true);
    announcer.cancel(ANNOUNCEMENT_KEY);
  }

  function askQuestion(hazard: Hazard): void {
    deadlineMs = clock.getNowMs() + ANSWER_TIMEOUT_MS;
    cancelTimeout = clock.setTimer(closeQuestion, ANSWER_TIMEOUT_MS);
    store.setState(hazard, true);
    announcer.announce({
      key: ANNOUNCEMENT_KEY,
      kind: 'hazardQuestion',
      priority: 'object',
      earcon: 'notice',
      getText: () => getFormatter().t(`routes.question.spoken.${hazard.type}`),
    });
  }

  function watchPasses(): WalkObserver {
    const pendingPasses = new Map<string, HazardPass>();
    const askedIds = new Set<string>();

    function updatePasses(fix: LocationFix): void {
      for (const hazard of findNearbyHazards(repository.store.getState().visibleRoutes, fix)) {
        const isNew = !askedIds.has(hazard.id) && !pendingPasses.has(hazard.id);
        if (isNew && isConfirmationDue(hazard, clock.getNowMs())) {
          pendingPasses.set(hazard.id, startPass(hazard));
        }
      }
      pendingPasses.forEach((pass, id) => pendingPasses.set(id, advancePass(pass, fix)));
    }

    function askNextQuestion({ crossingMode, status }: Walk): void {
      if (store.getState() || crossingMode) return;
      const pass = [...pendingPasses.values()].find(
        (candidate) =>
          candidate.distanceM <= MAX_QUESTION_DISTANCE_M &&
          (hasPassed(candidate) || status === 'arrived'),
      );
      if (!pass) return;
      pendingPasses.delete(pass.hazard.id);
      askedIds.add(pass.hazard.id);
      askQuestion(pass.hazard);
    }

    return {
      onFix: (fix, walk) => {
        // At a kerb the walker shakes their head to listen for traffic, which is no answer.
        // The deadline is checked here too, because timers stop while the screen is locked.
        const mustClose = walk.crossingMode !== null || clock.getNowMs() >= deadlineMs;
        if (store.getState() && mustClose) closeQuestion();
        updatePasses(fix);
        askNextQuestion(walk);
      },
      onArrival: askNextQuestion,
      onEnd: closeQuestion,
    };
  }

  function reportError(error: unknown): void {
    messages.showToast({ text: formatRouteError(getFormatter(), error), tone: 'error' });
  }

  async function keepHazard(hazard: Hazard): Promise<void> {
    await routeBook.confirmHazard(hazard);
    messages.showToast({ text: getFormatter().t('routes.hazard.kept'), tone: 'success' });
  }

  async function resolveHazard(hazard: Hazard): Promise<void> {
    await routeBook.resolveHazard(hazard);
    const { t } = getFormatter();
    const undo = {
      label: t('common.undo'),
      onPress: () => void keepHazard(hazard).catch(reportError),
    };
    messages.showToast({ text: t('routes.hazard.resolvedMessage'), tone: 'success', action: undo });
  }

  observeWalks(navigationSession, watchPasses);
  return {
    store,
    answer: (isStillThere) => {
      const hazard = store.getState();
      if (!hazard) return;
      closeQuestion();
      (isStillThere ? keepHazard(hazard) : resolveHazard(hazard)).catch(reportError);
    },
  };
}
