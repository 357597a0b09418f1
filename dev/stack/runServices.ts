// The script that `firebase emulators:exec` runs once the emulators are ready.
import concurrently from 'concurrently';

import { seedBackend } from '../seed/seedBackend';
import { startStandIns } from '../servers/startStandIns';
import { PORTS } from '../stackConfig';
import type { StackOptions } from '.';
import { formatInstructions } from './instructions';
import { startScheduler } from './scheduler';

/** Runs `commands` until the first one exits. `raw` leaves the terminal to Expo's interface. */
async function runCommands(commands: string[]): Promise<void> {
  const { result } = concurrently(commands, {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

async function runOnce(command: string): Promise<void> {
  await startStandIns();
  await seedBackend();
  await runCommands([command]);
}

async function runUntilInterrupted(options: StackOptions): Promise<void> {
  await startStandIns(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  await seedBackend();
  startScheduler();
  console.log(formatInstructions(options));

  const watchCommand = 'npm run --silent build --workspace functions -- --watch=forever';
  const expoCommand = `expo start dev --port ${PORTS.expo} --${options.lan ? 'lan' : 'localhost'}`;
  await runCommands(options.expo ? [watchCommand, expoCommand] : [watchCommand]);
}

const options: StackOptions = JSON.parse(process.env.STACK_OPTIONS ?? '{}');
void (options.command ? runOnce(options.command) : runUntilInterrupted(options));
