// Installs the workspace, then runs one pnpm command, so that a newcomer needs only Node.
import { spawnSync } from 'node:child_process';

const env = {
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  // The project uses no Expo account or service, and no downloaded debugger.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};

function pnpm(args) {
  const { status } = spawnSync('npx', ['-y', 'pnpm@10.34.11', ...args], {
    env,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

pnpm(['install', '--frozen-lockfile']);
pnpm(process.argv.slice(2));
