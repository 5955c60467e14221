import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import { createDraftRoutes } from '@/services/routes/draftRoutes';
import { createHazardAlerts } from '@/services/routes/hazardAlerts';
import { createHazardMarker, type HazardMarker } from '@/services/routes/hazardMarker';
import { createHazardQuestion, type HazardQuestionService } from '@/services/routes/hazardQuestion';
import { createRouteBook, type RouteBook } from '@/services/routes/routeBook';
import { createRouteRepository, type RouteRepository } from '@/services/routes/routeRepository';
import { watchCompletedWalks } from '@/services/routes/walkCompletion';
import { createWalkRecorder, type WalkRecorder } from '@/services/routes/walkRecorder';

export type RouteServices = {
  routeRepository: RouteRepository;
  routeBook: RouteBook;
  walkRecorder: WalkRecorder;
  hazardMarker: HazardMarker;
  hazardQuestion: HazardQuestionService;
};

export async function createRouteServices(
  services: BaseServices & GuidanceServices,
): Promise<RouteServices> {
  const { adapters, navigationSession } = services;
  const routeRepository = createRouteRepository(adapters.storage);
  await routeRepository.load();
  const routeBook = createRouteBook(services, routeRepository);
  const draftRoutes = createDraftRoutes(services, routeRepository);
  const hazardAlerts = createHazardAlerts(services, routeRepository);
  watchCompletedWalks(services, routeBook);

  return {
    routeRepository,
    routeBook,
    walkRecorder: await createWalkRecorder(services, routeRepository, draftRoutes),
    hazardMarker: createHazardMarker(adapters, navigationSession, draftRoutes, hazardAlerts),
    hazardQuestion: createHazardQuestion(services, routeRepository, routeBook),
  };
}
