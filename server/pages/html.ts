/** Markup that is safe to put in a page as it is. */
export type Html = { markup: string };

type Value = Html | string | number | boolean;

const renderValue = (value: Value) =>
  typeof value === 'object'
    ? value.markup
    : String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A template tag that escapes every value except the result of another `html` template. */
export const html = (strings: TemplateStringsArray, ...values: Value[]): Html => ({
  markup: String.raw({ raw: strings }, ...values.map(renderValue)),
});
