import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../../backend');
const STARTUP_TIMEOUT_MS = 90_000;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A restartable process. Signals go to its whole group, which includes its child processes. */
function createProcessGroup(executable, parameters, options) {
  let child = null;
  const sendSignal = (signal) => child && process.kill(-child.pid, signal);
  return {
    sendSignal,
    start: () => {
      const stdio = 'ignore';
      child ??= spawn(executable, parameters, { ...options, stdio, detached: true });
    },
    kill: () => {
      sendSignal('SIGKILL');
      child = null;
    },
  };
}

/**
 * The production server and worker on a database of their own, which holds the map at `mapPath`.
 * `recover` starts them.
 * Faults are synchronous, so that a test can cause one between two particular requests.
 */
export async function createDeployment(mapPath) {
  const options = { cwd: BACKEND_DIRECTORY, encoding: 'utf8', stdio: 'pipe', env: process.env };
  const python = execFileSync('poetry', ['env', 'info', '--executable'], options).trim();
  const runModule = (...parameters) => execFileSync(python, ['-m', ...parameters], options).trim();
  const controlDatabase = (...commands) => runModule('dev.outage_database', ...commands);

  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  options.env = {
    ...process.env,
    DATABASE_URL: controlDatabase('drop', 'create'),
    SECRET_KEY: crypto.randomUUID(),
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: apiUrl,
    // The mail sink that playwright.config.ts starts.
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: process.env.MAIL_PORT ?? '1025',
    MAIL_SECURITY: 'none',
    // These override the values in backend/.env.
    MAIL_USERNAME: '',
    REDIS_URL: '',
    WEB_CONCURRENCY: '1',
  };
  runModule('flask', 'db', 'upgrade');
  runModule('flask', 'import-map', mapPath);

  const server = createProcessGroup(python, ['-m', 'gunicorn'], options);
  const workerCommand = '-m celery --app waychime.worker worker --beat --concurrency 1';
  const worker = createProcessGroup(python, workerCommand.split(' '), options);
  let isDatabaseBlocked = false;

  const isHealthy = () =>
    fetch(`${apiUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  function killProcesses() {
    server.kill();
    worker.kill();
  }
  // Detached processes would outlive an interrupted test run.
  process.once('exit', killProcesses);

  return {
    apiUrl,
    killServer: server.kill,
    suspendServer: () => server.sendSignal('SIGSTOP'),
    killWorker: worker.kill,
    blockDatabase: () => {
      controlDatabase('block');
      isDatabaseBlocked = true;
    },
    /** Ends every fault and waits until the API is healthy. Restarts only what was killed. */
    recover: async () => {
      if (isDatabaseBlocked) controlDatabase('unblock');
      isDatabaseBlocked = false;
      server.sendSignal('SIGCONT');
      server.start();
      worker.start();
      await expect.poll(isHealthy, { timeout: STARTUP_TIMEOUT_MS, intervals: [100] }).toBe(true);
    },
    destroy: () => {
      killProcesses();
      controlDatabase('drop');
    },
  };
}
