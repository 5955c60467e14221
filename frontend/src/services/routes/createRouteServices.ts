import { createStore } from 'zustand/vanilla';

import type { Hazard } from '@/domain/routes/savedRoute';
import type { Observable } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import { createRouteRepository, type RouteRepository } from '@/services/routes/routeRepository';

export interface HazardQuestionService {
  /** The hazard that the open "still there?" question is about. */
  store: Observable<Hazard | null>;
  answer(isStillThere: boolean): void;
}

export type RouteServices = {
  routeRepository: RouteRepository;
  hazardQuestion: HazardQuestionService;
};

export async function createRouteServices(
  services: BaseServices & GuidanceServices,
): Promise<RouteServices> {
  const routeRepository = createRouteRepository(services.adapters.storage);
  await routeRepository.load();
  const store = createStore<Hazard | null>(() => null);
  return { routeRepository, hazardQuestion: { store, answer: () => store.setState(null, true) } };
}
