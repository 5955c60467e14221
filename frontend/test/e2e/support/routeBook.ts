import type { PreviewPage } from './PreviewPage';

/** Saves the server's route from the walker to `placeName`, with `changes` applied. */
export function seedRoute({ page }: PreviewPage, placeName: string, changes = {}) {
  return page.evaluate(
    async ([query, routeChanges]) => {
      const { mapApi, position, routeBook, routeRepository } = window.preview.services;
      await window.preview.skipTime(2000);
      const from = position.store.getState().fix;
      const [{ name, lat, lon }] = await mapApi.searchPlaces(query, from);
      const plan = await mapApi.getDirections({ from, to: { lat, lon } });
      const routeId = await routeBook.savePlan({ name, lat, lon }, plan);
      await routeRepository.updateRecord(routeId, (record) => ({
        ...record,
        route: { ...record.route, ...routeChanges },
      }));
      return routeId;
    },
    [placeName, changes],
  );
}

/** Adds a hazard at the point of the route that lies `fraction` (0 to 1) through its points. */
export function seedHazard({ page }: PreviewPage, routeId: string, fraction: number, changes = {}) {
  return page.evaluate(
    async ([id, pointFraction, hazardChanges]) => {
      const { routeBook, routeRepository } = window.preview.services;
      const { points } = await routeBook.readRoute(id);
      const position = points[Math.floor(points.length * pointFraction)];
      await routeBook.addHazard(id, { type: 'construction', note: '', temporary: false, position });
      await routeRepository.updateRecord(id, (record) => {
        Object.assign(record.route.hazards.at(-1), hazardChanges);
        return { ...record };
      });
    },
    [routeId, fraction, changes],
  );
}

export function openRouteBook(app: PreviewPage) {
  return app.press('common.tabs.routeBook', 'tab');
}

/** Presses the button whose name is the translation of `key` for `name`, such as "Delete Home". */
export async function pressNamedButton(app: PreviewPage, key: string, name: string) {
  const label = await app.translate(key, { name });
  await app.page.getByRole('button', { name: label, exact: true }).last().click();
}

export function openRouteDetail({ page }: PreviewPage, name: string) {
  return page
    .getByRole('button', { name: `${name},` })
    .last()
    .click();
}

export async function walkForDuration(app: PreviewPage, durationMs: number) {
  await app.setWalker({ isWalking: true });
  await app.skipTime(durationMs);
  await app.setWalker({ isWalking: false });
}

/** Walks to the end, and finishes there when the path stops short of the destination. */
export async function completeWalk(app: PreviewPage) {
  await app.walkToArrival();
  await app.page.evaluate(() => window.preview.services.navigationSession.finishWalk());
}

export async function endWalk(app: PreviewPage) {
  await app.press('walk.end.label');
  await app.press('walk.end.confirm');
}
