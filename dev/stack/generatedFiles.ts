import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../stackConfig';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './functionParameters';

function writeDotenvFile(filePath: string, values: Record<string, string | number>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(filePath, lines.join(''));
}

/** Only the Functions emulator reads these two files. Git and `firebase deploy` ignore them. */
export function writeFunctionParameters(): void {
  writeDotenvFile('functions/.env.local', FUNCTION_PARAMETERS);
  writeDotenvFile('functions/.secret.local', FUNCTION_SECRETS);
}

/** Writes a copy of `firebase.json` that binds to every interface, and returns its path. */
export function writeLanConfig(): string {
  const configPath = 'firebase.lan.json';
  writeFileSync(
    configPath,
    readFileSync('firebase.json', 'utf8').replaceAll(LOOPBACK_HOST, '0.0.0.0'),
  );
  return configPath;
}

/**
 * Writes a Firebase CLI configuration that has no login and has already fetched its message of the
 * day, and returns the directory to use as `XDG_CONFIG_HOME`.
 */
export function writeOfflineCliConfig(): string {
  const configHome = path.resolve('build/config');
  const configPath = path.join(configHome, 'configstore', 'firebase-tools.json');
  mkdirSync(path.dirname(configPath), { recursive: true });
  writeFileSync(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return configHome;
}
