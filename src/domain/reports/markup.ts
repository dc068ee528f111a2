/** HTML in which every interpolated string has been escaped. */
export interface Markup {
  readonly html: string;
}

/** Null and false render nothing, so that `condition && markup` works. */
export type MarkupValue = Markup | string | number | null | false | readonly MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'object') return 'html' in value ? value.html : value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes its values. Prettier would reindent a tag named `html`, which changes preformatted text. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join('') };
}
