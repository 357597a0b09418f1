/** Every fault found in the administrator's files, one on each line of `message`. */
export class InputError extends Error {
  constructor(errors: string[]) {
    super(errors.join('\n'));
    this.name = 'InputError';
  }
}

export function assertNoErrors(errors: string[]): void {
  if (errors.length > 0) throw new InputError(errors);
}
