import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Session, SyncPage } from '@/api/accountApi';
import { savedRouteSchema } from '@/domain/routes/routeSchemas';
import {
  formatTimestamp,
  listHazards,
  MAX_HAZARD_COUNT,
  MAX_POINT_COUNT,
  type SavedRoute,
} from '@/domain/routes/savedRoute';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/routes/userText';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  isPlausibleEmail,
  normalizeCode,
  normalizeEmail,
} from '@/domain/sync/credentials';
import { clampTimestamps, compareByCreation, mergeRoute } from '@/domain/sync/mergeRoute';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const PAGE_ROUTE_COUNT = 100;

export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status = 422,
  ) {
    super(`The fake backend answered ${status} ${code}.`);
  }
}

type Code = { email: string; code: string; expiresAtMs: number; failedAttemptCount: number };
/** `cursor` is the write's random id. */
type Write = { cursor: string; route: SavedRoute };
type User = { id: string; writes: Write[] };

/** The server's rules for accounts and routes, in memory. Operations throw ApiError. */
export interface FakeAccounts {
  issueCode(email: string, nowMs: number): Code;
  verifyCode(email: string, code: string, nowMs: number): Session;
  revokeToken(token: string): void;
  deleteAccount(token: string): void;
  listOtherTokens(token: string): string[];
  readChanges(token: string, cursor: string | null, nowMs: number): SyncPage;
  mergeUpload(token: string, body: unknown, nowMs: number): [SavedRoute, isChanged: boolean];
  /** Returns a function that restores every account's routes to their present state. */
  createBackup(): () => void;
}

function parseEmail(text: string): string {
  if (!isPlausibleEmail(text)) throw new ApiError('invalid_email');
  return normalizeEmail(text);
}

function parseRoute(body: unknown): SavedRoute {
  const route = savedRouteSchema.safeParse(body).data;
  const isValid =
    route &&
    (route.deletedAt !== null || route.name.trim() !== '') &&
    countGraphemes(route.name) <= MAX_NAME_LENGTH &&
    route.points.length <= MAX_POINT_COUNT &&
    route.hazards.every(({ note }) => countGraphemes(note ?? '') <= MAX_NOTE_LENGTH);
  if (!isValid) throw new ApiError('invalid_request');
  return route;
}

function normalizeRoute(route: SavedRoute): SavedRoute {
  if (route.deletedAt !== null) {
    const lists = { points: [], steps: [], crossings: [], intersections: [], hazards: [] };
    return { ...route, ...lists, name: '', lengthM: 0, destination: null };
  }
  const hazards = route.hazards.map((hazard) =>
    hazard.deletedAt === null ? hazard : { ...hazard, note: null },
  );
  return { ...route, hazards: hazards.sort(compareByCreation) };
}

function findRoute({ writes }: User, routeId: string): SavedRoute | undefined {
  return writes.findLast(({ route }) => route.id === routeId)?.route;
}

export function createFakeAccounts(): FakeAccounts {
  const usersByEmail = new Map<string, User>();
  const usersByToken = new Map<string, User>();
  let codes: Code[] = [];

  function getUser(token: string): User {
    const user = usersByToken.get(token);
    if (!user) throw new ApiError('unauthorized', 401);
    return user;
  }

  function listOtherTokens(token: string): string[] {
    const user = getUser(token);
    return [...usersByToken.keys()].filter((other) => other !== token && getUser(other) === user);
  }

  function verifyCode(typedEmail: string, typedCode: string, nowMs: number): Session {
    const email = parseEmail(typedEmail);
    const validCodes = codes.filter(
      (code) =>
        code.email === email &&
        code.expiresAtMs > nowMs &&
        code.failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT,
    );
    if (!validCodes.some(({ code }) => code === normalizeCode(typedCode))) {
      validCodes.forEach((code) => code.failedAttemptCount++);
      throw new ApiError('invalid_code');
    }
    codes = codes.filter((code) => code.email !== email);
    const user = usersByEmail.get(email) ?? { id: crypto.randomUUID(), writes: [] };
    const token = crypto.randomUUID();
    usersByEmail.set(email, user);
    usersByToken.set(token, user);
    return { token, email, userId: user.id };
  }

  return {
    verifyCode,
    listOtherTokens,
    issueCode: (email, nowMs) => {
      const code = {
        email: parseEmail(email),
        code: Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH),
        expiresAtMs: nowMs + CODE_LIFETIME_MS,
        failedAttemptCount: 0,
      };
      codes.push(code);
      return code;
    },
    revokeToken: (token) => {
      getUser(token);
      usersByToken.delete(token);
    },
    deleteAccount: (token) => {
      const deletedUser = getUser(token);
      for (const users of [usersByEmail, usersByToken]) {
        users.forEach((user, key) => user === deletedUser && users.delete(key));
      }
    },
    readChanges: (token, cursor, nowMs) => {
      const user = getUser(token);
      const cursorIndex = user.writes.findIndex((write) => write.cursor === cursor);
      const changes = user.writes
        .slice(cursorIndex + 1)
        .filter(({ route }) => route === findRoute(user, route.id));
      const page = changes.slice(0, PAGE_ROUTE_COUNT);
      return {
        routes: page.map(({ route }) => route),
        cursor: (page.at(-1) ?? user.writes[cursorIndex])?.cursor ?? '',
        hasMore: changes.length > page.length,
        isReset: Boolean(cursor) && cursorIndex < 0,
        serverTime: formatTimestamp(nowMs),
      };
    },
    mergeUpload: (token, body, nowMs) => {
      const user = getUser(token);
      const clamped = clampTimestamps(parseRoute(body), formatTimestamp(nowMs));
      const uploaded = normalizeRoute({ ...clamped, ownerId: user.id });
      const stored = findRoute(user, uploaded.id);
      const merged = stored ? mergeRoute(stored, uploaded) : uploaded;
      if (listHazards(merged).length > MAX_HAZARD_COUNT) throw new ApiError('too_many_hazards');
      if (merged !== stored) user.writes.push({ cursor: crypto.randomUUID(), route: merged });
      return [merged, merged !== stored];
    },
    createBackup: () => {
      const backup = new Map([...usersByEmail.values()].map((user) => [user, [...user.writes]]));
      return () => usersByEmail.forEach((user) => (user.writes = [...(backup.get(user) ?? [])]));
    },
  };
}
