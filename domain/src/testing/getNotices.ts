import {
  evaluateCatch,
  type AggregateLimit,
  type Catch,
  type CatchNotice,
  type Closure,
  type Licence,
  type Regulation,
  type Trip,
} from '..';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildContent,
  buildLicence,
  buildRegulation,
  buildTrip,
  buildUuid,
} from './builders';

interface NoticeScenario {
  rows?: Partial<Regulation>[];
  closures?: Partial<Closure>[];
  limits?: Partial<AggregateLimit>[];
  licences?: Partial<Licence>[];
  /** Saved catches, each on its own trip. */
  history?: (Partial<Catch> & { trip?: Partial<Trip> })[];
  trip?: Partial<Trip>;
  candidate?: Partial<Catch>;
}

/** Defaults to one kept Chinook in Area 17, where every species is open with a daily limit of 2. */
export function getNotices({
  rows = buildContent().species.map(({ id }) => ({ speciesId: id })),
  closures = [],
  limits = [],
  licences = [{}],
  history = [],
  trip,
  candidate,
}: NoticeScenario): CatchNotice[] {
  return evaluateCatch({
    content: buildContent({
      regulations: rows.map(buildRegulation),
      closures: closures.map((fields, index) =>
        buildClosure({ id: `closure-${index}`, speciesIds: ['chinook'], ...fields }),
      ),
      aggregateLimits: limits.map(buildAggregateLimit),
    }),
    licences: licences.map(buildLicence),
    trips: [
      buildTrip(trip),
      ...history.map((entry, index) => buildTrip({ id: buildUuid(100 + index), ...entry.trip })),
    ],
    catches: history.map(({ trip: _trip, ...fields }, index) =>
      buildCatch({ id: buildUuid(200 + index), tripId: buildUuid(100 + index), ...fields }),
    ),
    candidateCatch: buildCatch(candidate),
  });
}
