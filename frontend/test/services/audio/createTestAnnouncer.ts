import { createBaseServices } from '@/services/createBaseServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';

/** An announcer whose output is already open, as during a walk. Speech is 15 characters a second. */
export async function createTestAnnouncer(device = createSimulatedDevice()) {
  const { announcer, settings } = await createBaseServices(device);
  const releaseOutput = announcer.keepOutputOpen();
  await device.clock.advance(1000);
  const outcomes = {};

  function announceText(priority, text, fields = {}) {
    announcer.announce({
      key: text,
      kind: priority,
      priority,
      getText: () => text,
      onFinish: (outcome) => (outcomes[text] = outcome),
      ...fields,
    });
  }

  return {
    announcer,
    settings,
    device,
    announce: announceText,
    outcomes,
    releaseOutput,
    advance: device.clock.advance,
    getLines: () => device.transcript.getState(),
    getTexts: () => device.transcript.getState().map(({ text }) => text),
    getEarcons: () => device.earcons.getState().map(({ earcon }) => earcon),
  };
}
