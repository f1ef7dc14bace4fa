import { spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Environment } from '@certspar/server/settings';

const require = createRequire(import.meta.url);
const { bin } = require('expo/package.json') as { bin: { expo: string } };
const EXPO_COMMAND = join(dirname(require.resolve('expo/package.json')), bin.expo);

/** Runs Expo's command line on the dev app, without any call to Expo's own services. */
export function runExpo(args: string[], environment: Environment, stdio: StdioOptions) {
  return spawn(process.execPath, [EXPO_COMMAND, ...args], {
    cwd: new URL('../../app', import.meta.url),
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
