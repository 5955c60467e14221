import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** A fault in the command's arguments or files. It is reported without a stack trace. */
export class InputError extends Error {}

/** npm runs scripts at the repository's root; INIT_CWD is where it was called. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Parses the UTF-8 file at `path`, and names it in any error. */
export function parseInputFile<Value>(path: string, parse: (text: string) => Value): Value {
  try {
    return parse(
      new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(resolveArgumentPath(path))),
    );
  } catch (error) {
    throw new InputError(`${path}: ${(error as Error).message}`);
  }
}

/** Runs a command, and exits with status 2 and one message when its input is at fault. */
export function runCommand(command: () => Promise<void>, usage: string): void {
  command().catch((error: NodeJS.ErrnoException) => {
    const isArgumentError = error.code?.startsWith('ERR_PARSE_ARGS');
    if (!(error instanceof InputError) && !isArgumentError) throw error;
    console.error(isArgumentError ? `${error.message}\n${usage}` : error.message);
    process.exitCode = 2;
  });
}
