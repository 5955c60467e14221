import type { DepthFrame } from '@/ports/perception';
import type { ScriptedObject } from '@dev/standIns/perception/scriptedScene';
import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { startTestWalk } from '@test/support/startTestWalk';
import { standAt } from '@test/support/walkPath';

const OBSTACLE_KINDS = ['hangingObstacle', 'pathObstacle', 'object'];

/** Starts a walk and stands at its start until the first instruction has been spoken. */
export async function startPerceptionWalk(request = buildWalkRequest(ROUTE_L), options = {}) {
  const fixture = await startTestWalk(request, options);
  const { device, services } = fixture;
  await standAt(device, [0, 0], 20);
  const { scene } = device.frameSource;

  return {
    ...fixture,
    scene,
    showObjects: (...objects: ScriptedObject[]) => scene.setState({ objects }),
    standFor: (durationS: number) => standAt(device, [0, 0], durationS),
    getObstacleLines: () => fixture.getLines(...OBSTACLE_KINDS),
    getObstacleTexts: () => fixture.getTexts(...OBSTACLE_KINDS),
    getEarcons: (name: string) => device.earcons.getState().filter(({ earcon }) => earcon === name),
    getPerception: () => services.perception.store.getState(),
    /** Delivers recorded model output five times a second. */
    playFrame: async (frame: DepthFrame, durationS: number) => {
      for (let index = 0; index < 5 * durationS; index++) {
        device.frameSource.getListener()!.onObjects({ ...frame, isObscured: false });
        device.frameSource.getListener()!.onDepth(frame);
        await device.clock.advance(200);
      }
    },
  };
}
