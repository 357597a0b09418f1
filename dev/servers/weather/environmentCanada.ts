import { addDays, getFisheryDate, getFisheryInstant, getFisheryTime } from '@saltchuck/domain';
import { format } from 'date-fns/format';
import { Router } from 'express';

import { STAND_INS_URL } from '../../stackConfig';
import { createHandler } from '../faults';
import { MARINE_AREAS } from './marineAreas';
import { buildMarineFeature } from './marineForecast';

const ISSUE_TIMES = ['04:00', '10:30', '16:00', '21:30'];

function getLatestIssueInstant(): Date {
  const now = new Date();
  const today = getFisheryDate(now);
  const issueTime = ISSUE_TIMES.findLast((time) => time <= getFisheryTime(now));
  return issueTime
    ? getFisheryInstant(today, issueTime)
    : getFisheryInstant(addDays(today, -1), ISSUE_TIMES.at(-1));
}

/** Returns the WMO heading of the synopsis, which ends in the UTC day, hour and minute. */
function getBulletinHeading(issuedAt: Date): string {
  return `FQCN10 CWVR ${issuedAt.toISOString().slice(8, 16).replace(/\D/g, '')}`;
}

function renderSynopsis(issuedAt: Date): string {
  const wallClock = `${getFisheryDate(issuedAt)}T${getFisheryTime(issuedAt)}`;
  const time = `${format(wallClock, 'h:mm aaaa')} PDT`;
  return `${getBulletinHeading(issuedAt)}
Technical marine synopsis for the Pacific waters issued by Environment
Canada at ${time} ${format(wallClock, 'EEEE d MMMM yyyy')}.

Systems position.
At ${time} frontal system located west of Haida Gwaii, moving
southeast and weakening as it nears Vancouver Island.

At ${time} quasi-stationary ridge located over the British Columbia
interior.

END/PSPC
`;
}

const listMarineAreas = createHandler('marineAreas', () => {
  const features = MARINE_AREAS.map((area) => buildMarineFeature(area, getLatestIssueInstant()));
  return { status: 200, body: { type: 'FeatureCollection', features } };
});

const listBulletins = createHandler('synopsis', () => {
  const identifier = getBulletinHeading(getLatestIssueInstant()).replaceAll(' ', '_');
  const url = `${STAND_INS_URL}/environment-canada/bulletins/${identifier}`;
  const features = [{ type: 'Feature', geometry: null, properties: { identifier, url } }];
  return { status: 200, body: { type: 'FeatureCollection', features } };
});

export const environmentCanadaRouter = Router()
  .get('/environment-canada/collections/marineweather-realtime/items', listMarineAreas)
  .get('/environment-canada/collections/bulletins-realtime/items', listBulletins)
  .get('/environment-canada/bulletins/:identifier', (_request, response) => {
    response.type('text').send(renderSynopsis(getLatestIssueInstant()));
  });
