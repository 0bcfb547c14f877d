/** Markup that is safe to insert as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

export const PAGE_MARGIN_POINTS = 43;

const BASE_CSS = `
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; }
  body { margin: 0; background: white; color: black; font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
  tr, li { break-inside: avoid; }
  h1, h2, h3 { break-after: avoid; }
`;

/** Wraps `body` in a black-on-white document for the `Documents` port. `css` must hold no user text. */
export function buildPrintPage(page: { title: string; css: string; body: Html }): string {
  const styleElement = new Html(`<style>${BASE_CSS}${page.css}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${page.title}</title>
        ${styleElement}
      </head>
      <body>
        ${page.body}
      </body>
    </html>`.markup;
}
