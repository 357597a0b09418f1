import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '@/dev/stackConfig';

const BUNDLE_DIRECTORY = 'build/production/_expo/static/js';
const TOOLING_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|tests|domain\/src\/testing)\//;
const DEV_ONLY_STRINGS = [PROJECT_ID, 'angler@example.com', 'Sample data. Check DFO'];

/** Throws when the export for `platform` holds a development file or string. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} has no bundle`);

  const bundlePath = path.join(directory, bundleName);
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`The sources of ${bundlePath}.map are not relative to the project root`);
  }

  const findings = [
    ...sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    ...DEV_ONLY_STRINGS.filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0) throw new Error(`${bundlePath} contains ${findings.join(', ')}`);

  const megabytes = (bundle.length / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB from ${sources.length} modules, none of them development code`,
  );
}

['ios', 'android'].forEach(checkBundle);
