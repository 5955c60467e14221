export type RouteErrorCode =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'tooManyHazards'
  | 'tooManyPoints'
  | 'routeMissing'
  | 'hazardMissing';

/** A change that the route book refuses. `code` selects the text that the user sees. */
export class RouteError extends Error {
  constructor(
    readonly code: RouteErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RouteError';
  }
}
