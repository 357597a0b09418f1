import type { Catch, Content, TripDocument } from '@saltchuck/domain';

import type translation from './en.json';
import { formatDate, formatTime } from './formatDates';
import { formatLicenceNumber } from './formatLicences';
import { formatPin } from './formatLogbook';
import { formatLocationName, formatSpeciesName } from './formatNames';
import { i18n } from './i18n';

export type RecordFieldName = keyof typeof translation.logbook.fields;

/** In display order. The text of `photoKey` is the key itself, and an unset field has no text. */
export type RecordDescription = [name: RecordFieldName, text: string | undefined][];

const t = i18n.getFixedT(null, 'translation', 'logbook');

export function describeTrip(content: Content | undefined, trip: TripDocument): RecordDescription {
  return [
    ['tripLocation', formatLocationName(content, trip)],
    ['date', formatDate(trip.date)],
    ['startTime', formatTime(trip.startTime)],
    ['endTime', trip.endTime && formatTime(trip.endTime)],
    ['anglers', String(trip.anglers)],
    ['guided', t(trip.guided ? 'answers.yes' : 'answers.no')],
    ['clientLicenceNumbers', trip.clientLicenceNumbers.map(formatLicenceNumber).join('\n')],
  ];
}

export function describeCatch(content: Content | undefined, catchRecord: Catch): RecordDescription {
  const { lengthCm, weightKg, areaId, subareaId, origin, enhanced } = catchRecord;
  const depthM = enhanced?.depthM;
  return [
    ['speciesId', formatSpeciesName(content, catchRecord.speciesId)],
    ['disposition', t(`dispositions.${catchRecord.disposition}`)],
    ['count', String(catchRecord.count)],
    ['lengthCm', lengthCm === undefined ? undefined : t('lengthCm', { lengthCm })],
    ['weightKg', weightKg === undefined ? undefined : t('weightKg', { weightKg })],
    ['time', formatTime(catchRecord.time)],
    ['pin', formatPin(catchRecord)],
    ['tripLocation', areaId && formatLocationName(content, { areaId, subareaId })],
    ['origin', origin && t(`origins.${origin}`)],
    ['adiposeClipped', enhanced && t(`answers.${enhanced.adiposeClipped}`)],
    ['hatcheryMark', enhanced?.hatcheryMark],
    ['depthM', depthM === undefined ? undefined : t('depthM', { depthM })],
    ['gear', enhanced && t(`gearTypes.${enhanced.gear}`)],
    ['scaleSample', enhanced && t(enhanced.scaleSample ? 'answers.yes' : 'answers.no')],
    ['notes', catchRecord.notes],
    ['photoKey', catchRecord.photoKey],
  ];
}
