import type { CalendarDate } from '../calendar-date';
import { formatDate } from '../date-format';
import { buildPrintPage, html } from '../html';

export const RECOVERY_PAGE_TITLE = 'Showtally recovery code';

const CSS = `
  h1 { margin: 0; font-size: 24pt; }
  h2 { margin: 22pt 0 4pt; font-size: 13pt; }
  .code { margin: 22pt 0; padding: 22pt 0; border: 1.5pt solid; border-radius: 10pt; font: bold 18pt Menlo, monospace; text-align: center; }
`;

export function buildRecoveryCodePage(recoveryCode: string, today: CalendarDate): string {
  const body = html`
    <h1>${RECOVERY_PAGE_TITLE}</h1>
    <div>Saved ${formatDate(today, 'monthDayYear')}</div>
    <p class="code">${recoveryCode}</p>
    <h2>To get your gigs back on a new phone</h2>
    <ol>
      <li>Install Showtally and open it.</li>
      <li>Tap “A backup” on the first screen.</li>
      <li>Type the code above. Capitals and dashes don’t matter.</li>
    </ol>
    <h2>Keep this page private</h2>
    <div>
      Anyone with this code can read or delete your backup. Showtally has no copy of it and can’t reset it.
    </div>
  `;
  return buildPrintPage({ title: RECOVERY_PAGE_TITLE, css: CSS, body });
}
