import { setTimeout as sleep } from 'node:timers/promises';

export const INBOX_URL = `http://127.0.0.1:${process.env.MAIL_HTTP_PORT ?? '8025'}/messages`;
const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

type Mail = { subject: string; text: string; html: string };
export type SignInMail = Mail & { code: string; link: string };

const readCounts = new Map<string, number>();

/** The development database keeps earlier runs' accounts, and sign-in is limited per address. */
export function createUniqueEmail(): string {
  return `walker-${crypto.randomUUID().slice(0, 8)}@example.org`;
}

/** Waits for the oldest mail to `email` in backend/dev/mail_sink.py that was not returned yet. */
export async function receiveMail(email: string): Promise<SignInMail> {
  const index = readCounts.get(email) ?? 0;
  readCounts.set(email, index + 1);
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const response = await fetch(`${INBOX_URL}?${new URLSearchParams({ to: email })}`);
    const mail = ((await response.json()) as Mail[])[index];
    const [, code, link] = mail?.text.match(/(\d{4} \d{4}).*?(http\S+)/s) ?? [];
    if (mail && code && link) return { ...mail, code, link };
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail reached ${email} within ${TIMEOUT_MS} ms. Is the worker running?`);
}
