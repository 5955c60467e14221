import { z } from 'zod';

const userSchema = z.object({ id: z.string(), email: z.string() });

export const accountStateSchema = z.object({
  /** `expired` means that the server rejected the token, or the keychain lost it. */
  status: z.enum(['signedOut', 'signedIn', 'expired']),
  /** Whose routes the route book shows. It outlasts the session, so that they stay usable. */
  user: userSchema.nullable(),
  /** Accounts that own records on this device. */
  knownUsers: z.array(userSchema),
  /** The last code requested on this device. It survives a restart behind the mail app. */
  codeRequest: z.object({ email: z.string(), requestedAtMs: z.number() }).nullable(),
});

export type AccountState = z.infer<typeof accountStateSchema>;

export const INITIAL_ACCOUNT_STATE: AccountState = {
  status: 'signedOut',
  user: null,
  knownUsers: [],
  codeRequest: null,
};

/** An address gets a new id when it signs in again after its account was deleted. */
export function listFormerUserIds({ user, knownUsers }: AccountState): string[] {
  return knownUsers
    .filter(({ id, email }) => email === user?.email && id !== user.id)
    .map(({ id }) => id);
}
