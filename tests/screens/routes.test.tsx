import { readdirSync } from 'node:fs';
import path from 'node:path';

import {
  buildCatch,
  buildClosure,
  buildContent,
  buildLicence,
  buildRegulation,
  buildSurveyAssignment,
  buildTrip,
  buildUser,
  buildWeather,
} from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import { launchStores } from '@/tests/support/launchStores';
import { renderApp } from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

const trip = buildTrip({ guided: true });
const catchRecord = buildCatch();

const PARAMETERS = {
  areaId: '17',
  assignmentId: 'assignment-1',
  catchId: catchRecord.id,
  speciesId: 'chinook',
  tripId: trip.id,
};
const QUERY_BY_PATHNAME = {
  '/area/17/closure': '?closureId=closure-1',
  '/code': '?email=morgan@example.com',
};

const signedOutOptions = {
  content: buildContent({ regulations: [buildRegulation()], closures: [buildClosure()] }),
  position: { status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 10 } },
  handlers: { getWeather: () => buildWeather() },
};
const signedInOptions = {
  ...signedOutOptions,
  user: buildUser({ role: 'guide', guideCertNumber: 'CTAG2001', enhancedOptIn: true }),
  licences: [buildLicence()],
  surveyAssignments: [buildSurveyAssignment()],
};

const routeFiles = readdirSync('app', { recursive: true })
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));

function getRoutePathname(routeFile) {
  const segments = routeFile
    .replace(/\.tsx$/, '')
    .replace(/\[(\w+)\]/g, (_match, name) => {
      if (!PARAMETERS[name]) throw new Error(`PARAMETERS has no "${name}" for ${routeFile}`);
      return PARAMETERS[name];
    })
    .split('/');
  return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
}

async function renderRoute(routeFile, options) {
  const pathname = getRoutePathname(routeFile);
  await seedLogbook([trip], [catchRecord]);
  if (!options.user) await (await launchStores(options)).appStore.getState().dismissWelcome();
  return renderApp(pathname + (QUERY_BY_PATHNAME[pathname] ?? ''), options);
}

const consoleError = jest.spyOn(console, 'error');

describe.each([
  ['signed in', signedInOptions],
  ['signed out', signedOutOptions],
  ['signed in without content', { ...signedInOptions, handlers: { getContent: undefined } }],
])('%s', (_state, options) => {
  it.each(routeFiles)('renders %s', async (routeFile) => {
    const { getPathname } = await renderRoute(routeFile, options);

    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.queryAllByText('That page isn’t here')).toHaveLength(
      routeFile === '+not-found.tsx' ? 1 : 0,
    );
    expect(getPathname()).toBe(getRoutePathname(routeFile));
  });
});
