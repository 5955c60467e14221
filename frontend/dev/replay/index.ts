import { parseArgs } from 'node:util';

import { InputError, parseInputFile, runCommand } from '@dev/replay/inputFile';
import { parseDirectionsReply } from '@dev/replay/parseDirectionsReply';
import { parseGpx } from '@dev/replay/parseGpx';
import { replayTrace } from '@dev/replay/replayTrace';

const USAGE = 'Usage: npm run replay -- --directions FILE.json --trace FILE.gpx [FILE.gpx ...]';

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      directions: { type: 'string' },
      trace: { type: 'string', multiple: true },
      help: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (!values.directions || !values.trace) throw new InputError(USAGE);

  // Every file is read first, so that a bad one leaves no partial output.
  const plan = parseInputFile(values.directions, (text) => parseDirectionsReply(JSON.parse(text)));
  const traces = [...values.trace, ...positionals].map((trace) => ({
    trace,
    fixes: parseInputFile(trace, parseGpx),
  }));
  for (const { trace, fixes } of traces) {
    for (const line of await replayTrace(plan, fixes)) {
      console.log(JSON.stringify({ trace, ...line }));
    }
  }
}

runCommand(runReplay, USAGE);
