import type { Adapters } from '@/ports/adapters';
import {
  type AccountServices,
  createAccountServices,
} from '@/services/account/createAccountServices';
import { type BaseServices, createBaseServices } from '@/services/createBaseServices';
import {
  createGuidanceServices,
  type GuidanceServices,
} from '@/services/guidance/createGuidanceServices';
import {
  createPerceptionServices,
  type PerceptionServices,
} from '@/services/perception/createPerceptionServices';
import { createRouteServices, type RouteServices } from '@/services/routes/createRouteServices';
import { createSceneServices, type SceneServices } from '@/services/scene/createSceneServices';

export type Services = BaseServices &
  GuidanceServices &
  RouteServices &
  AccountServices &
  PerceptionServices &
  SceneServices;

/** Builds every service in dependency order. Services live outside React and outlast screens. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const base = await createBaseServices(adapters);
  const guidance = await createGuidanceServices(base);
  const routes = await createRouteServices({ ...base, ...guidance });
  const account = await createAccountServices({ ...base, ...routes });
  const perception = await createPerceptionServices({ ...base, ...guidance });
  const scene = await createSceneServices({ ...base, ...guidance, ...routes, ...perception });
  return { ...base, ...guidance, ...routes, ...account, ...perception, ...scene };
}
