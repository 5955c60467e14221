import type { InstructionBanner } from '@/domain/guidance/banner';
import type { Walk } from '@/domain/guidance/walk';
import type { Formatter } from '@/i18n/formatter';
import type { WalkNotificationContent } from '@/ports/walkNotification';
import type { BaseServices } from '@/services/createBaseServices';

const END_CONFIRMATION_MS = 10_000;
/** A second press this soon is a double tap, not an answer to the question. */
const MIN_CONFIRMATION_DELAY_MS = 700;

/** Keeps the ongoing notification current, and carries out its actions. */
export interface WalkNotifier {
  update(walk: Walk, banner: InstructionBanner): void;
  stop(): void;
}

type Actions = { repeat: () => void; end: () => void; refresh: () => void };

function formatContent(
  formatter: Formatter,
  { remainingM, etaAtMs, offsetM, status }: Walk,
  { headline, instruction, detail }: InstructionBanner,
): WalkNotificationContent {
  const title = formatter.t('guidance.notification.title', { headline, instruction });
  const hasProgress = status === 'guiding' && offsetM !== null;
  if (!hasProgress || remainingM === null || etaAtMs === null) return { title, body: detail ?? '' };
  const distance = formatter.formatShortDistance(remainingM);
  const time = formatter.formatClockTime(etaAtMs);
  return { title, body: formatter.t('guidance.notification.progress', { distance, time }) };
}

export function createWalkNotifier(
  { adapters: { clock, walkNotification }, announcer, getFormatter }: BaseServices,
  actions: Actions,
): WalkNotifier {
  let endAskedAtMs = -Infinity;
  let shownKey = '';

  function isConfirmingEnd(): boolean {
    return clock.getNowMs() - endAskedAtMs <= END_CONFIRMATION_MS;
  }

  function speakEndMessage(key: 'question' | 'done'): void {
    announcer.announce({
      key: 'walkEnd',
      kind: 'end',
      priority: 'turnPrompt',
      isAudibleWhileCrossing: true,
      getText: () => getFormatter().t(`guidance.end.${key}`),
    });
  }

  function handleEnd(): void {
    if (!isConfirmingEnd()) {
      endAskedAtMs = clock.getNowMs();
      speakEndMessage('question');
      actions.refresh();
    } else if (clock.getNowMs() - endAskedAtMs >= MIN_CONFIRMATION_DELAY_MS) {
      speakEndMessage('done');
      actions.end();
    }
  }

  const unsubscribe = walkNotification.watchActions((action) =>
    action === 'end' ? handleEnd() : actions.repeat(),
  );

  return {
    update: (walk, banner) => {
      const formatter = getFormatter();
      const { t } = formatter;
      // Android drops frequent updates, so the totals only change along with the instruction.
      const key = JSON.stringify([banner, isConfirmingEnd()]);
      if (key === shownKey) return;
      shownKey = key;
      const content = formatContent(formatter, walk, banner);
      if (isConfirmingEnd()) content.body = t('guidance.notification.endQuestion');
      walkNotification.show(content, {
        repeat: t('guidance.notification.repeat'),
        end: t(`guidance.notification.${isConfirmingEnd() ? 'confirmEnd' : 'end'}`),
      });
    },
    stop: () => {
      unsubscribe();
      walkNotification.hide();
    },
  };
}
