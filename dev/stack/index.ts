import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { program } from 'commander';
import { omit } from 'es-toolkit/object';

import { PORTS, PROJECT_ID } from '../stackConfig';
import { writeFunctionParameters, writeLanConfig, writeOfflineCliConfig } from './generatedFiles';
import { findPrerequisiteError } from './prerequisites';

export interface StackOptions {
  /** Runs this shell command and exits with its status. Without it, the stack runs until Ctrl-C. */
  command?: string;
  expo?: boolean;
  lan?: boolean;
}

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

async function runStack(options: StackOptions): Promise<void> {
  const env = {
    ...OFFLINE_ENVIRONMENT,
    // Expo Go on iOS opens only a manifest with the signed-in account, which offline mode omits.
    EXPO_OFFLINE: String(!options.lan),
    // Stops Expo from advertising itself on the network when it listens only on loopback.
    EXPO_UNSTABLE_BONJOUR: String(options.lan === true),
    // The default of 10 seconds is too short on a loaded machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    ...process.env,
    XDG_CONFIG_HOME: writeOfflineCliConfig(),
    STACK_OPTIONS: JSON.stringify(options),
  };
  const error = await findPrerequisiteError(options.expo ? PORTS : omit(PORTS, ['expo']), env);
  if (error) program.error(error);

  writeFunctionParameters();
  execSync('npm run --silent build --workspace functions', { stdio: 'inherit' });

  const emulatorCommand = [
    // Any other verbosity prints a line per function call, which scrolls the sign-in codes away.
    'firebase emulators:exec --only auth,firestore,functions --log-verbosity SILENT',
    `--project ${PROJECT_ID} --config ${options.lan ? writeLanConfig() : 'firebase.json'}`,
    '"node --import tsx dev/stack/runServices.ts"',
  ].join(' ');
  // The terminal sends SIGINT to the Firebase CLI too. This process waits for its clean shutdown.
  process.on('SIGINT', () => undefined);
  const [exitCode] = await once(
    spawn(emulatorCommand, { shell: true, stdio: 'inherit', env }),
    'exit',
  );
  process.exitCode = exitCode ?? 1;
}

void program
  .description('Start the emulators and the stand-in servers with seeded data')
  .argument('[command]', 'shell command to run against the backend, which then stops')
  .option('--expo', 'start Expo too')
  .option('--lan', 'accept connections from the local network')
  .action((command: string | undefined, flags: StackOptions) => runStack({ ...flags, command }))
  .parseAsync();
