import { escape } from 'es-toolkit/string';

/** The result of the `html` tag, which another template includes without escaping it again. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | false | undefined | Html | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string, and omits `false` and `undefined`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
