import { sortBy } from 'es-toolkit/array';

/** Sorts `subareaIds` and partitions them into runs of consecutive subareas of one area. */
export function groupConsecutiveSubareas(subareaIds: readonly string[]): string[][] {
  const subareas = subareaIds.map((id) => {
    const [areaNumber, subareaNumber] = id.split('-');
    return { id, areaNumber: Number(areaNumber), subareaNumber: Number(subareaNumber) };
  });
  const runs: string[][] = [];
  for (const { id, areaNumber, subareaNumber } of sortBy(subareas, [
    'areaNumber',
    'subareaNumber',
  ])) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === `${areaNumber}-${subareaNumber - 1}`) lastRun.push(id);
    else runs.push([id]);
  }
  return runs;
}
