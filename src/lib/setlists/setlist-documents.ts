import { buildPrintPage, html } from '../html';
import { formatDuration } from '../songs/duration';
import { formatTempo } from '../songs/song';
import { joinParts } from '../text';
import {
  calculateTotals,
  formatTotals,
  type Setlist,
  type SetlistEntry,
  type SetlistSection,
} from './setlist';

function listFilledSections(setlist: Setlist): SetlistSection[] {
  return setlist.sections.filter((section) => section.entries.length > 0);
}

function formatEntryLine({ song }: SetlistEntry, index: number): string {
  return joinParts(
    [
      `${index + 1}. ${joinParts([song.title, song.artist], ' - ')}`,
      song.key && `(key of ${song.key})`,
      song.durationSeconds !== null && formatDuration(song.durationSeconds),
    ],
    ' ',
  );
}

/** Plain text that `parseSetlistText` reads back, so that a bandmate can paste it into their own app. */
export function buildSetlistText(setlist: Setlist): string {
  const sectionTexts = listFilledSections(setlist).map((section) =>
    [`${section.name}:`, ...section.entries.map(formatEntryLine)].join('\n'),
  );
  return [`${setlist.name}:`, ...sectionTexts].join('\n\n');
}

const PRINT_CSS = `
  section { break-inside: avoid; margin-bottom: 22pt; }
  h2 { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; margin: 0 0 6pt; border-bottom: 3pt solid; font-size: 20pt; }
  h2 small { font-size: 12pt; font-weight: normal; text-align: right; }
  ol { margin: 0; padding: 0; }
  li { display: flex; align-items: baseline; gap: 12pt; padding: 3pt 0; font-size: 30pt; font-weight: bold; line-height: 1.15; }
  .number { min-width: 26pt; font-size: 16pt; font-weight: normal; text-align: right; }
  .title { flex: 1; min-width: 0; }
  .details { max-width: 25%; font-size: 14pt; font-weight: normal; }
  .key { min-width: 56pt; text-align: right; }
`;

function renderEntry({ song }: SetlistEntry, index: number) {
  return html`<li>
    <span class="number">${index + 1}</span>
    <span class="title">${song.title}</span>
    <span class="details">${joinParts([song.tuning, formatTempo(song)])}</span>
    <span class="key">${song.key}</span>
  </li>`;
}

/** A page to read from the floor of a stage. A section that fits on one page is not split. */
export function buildSetlistPage(setlist: Setlist): string {
  const sections = listFilledSections(setlist).map(
    ({ name, entries }) =>
      html`<section>
        <h2>${name} <small>${setlist.name} · ${formatTotals(calculateTotals(entries))}</small></h2>
        <ol>
          ${entries.map(renderEntry)}
        </ol>
      </section>`,
  );
  return buildPrintPage({ title: setlist.name, css: PRINT_CSS, body: html`${sections}` });
}
