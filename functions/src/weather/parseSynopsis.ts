import { getFisheryInstant, type Weather } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import { z } from 'zod';

export type Synopsis = Required<Pick<Weather, 'synopsis' | 'synopsisIssued'>>;

const PACIFIC_SYNOPSIS_HEADER = 'FQCN10';

const ISSUE_SENTENCE_PATTERN =
  /issued by Environment Canada at (\d{1,2}:\d\d) ([ap])\.m\. \w+ \w+ (\d{1,2} \w+ \d{4})[^.\n]*\.?/i;
const BOILERPLATE_PATTERN =
  /The next scheduled .*?[ap]\.m\.( [PM]\w?T\b[^.\n]*\.)?|Systems position\.?|\bEND(\/\w*)?\s*$/gi;

const bulletinListSchema = z.object({
  features: z.array(z.object({ properties: z.object({ identifier: z.string(), url: z.url() }) })),
});

/** Returns the URL of the first Pacific synopsis in a `bulletins-realtime` feature collection. */
export function findSynopsisUrl(json: unknown): string {
  const bulletin = bulletinListSchema
    .parse(json)
    .features.find(({ properties }) => properties.identifier.includes(PACIFIC_SYNOPSIS_HEADER));
  if (!bulletin) throw new Error(`No bulletin identifier contains ${PACIFIC_SYNOPSIS_HEADER}`);
  return bulletin.properties.url;
}

function splitParagraphs(text: string): string[] {
  return compact(text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()));
}

/** Parses a hard-wrapped FQCN10 bulletin, whose issue time is British Columbia's wall-clock time. */
export function parseSynopsis(bulletin: string): Synopsis {
  const text = splitParagraphs(bulletin).join('\n\n');
  const match = ISSUE_SENTENCE_PATTERN.exec(text);
  if (!match) throw new Error('The bulletin has no "issued by Environment Canada at" sentence');

  const [issueSentence, time, meridiem, date] = match;
  const body = text.slice(match.index + issueSentence.length).replace(BOILERPLATE_PATTERN, '');
  const synopsis = splitParagraphs(body).join('\n\n');
  if (synopsis === '') throw new Error('The bulletin has no text after its issue time');

  const wallClock = new Date(`${date} ${time} ${meridiem}m UTC`).toISOString();
  const issuedAt = getFisheryInstant(wallClock.slice(0, 10), wallClock.slice(11, 16));
  return { synopsis, synopsisIssued: issuedAt.toISOString() };
}
