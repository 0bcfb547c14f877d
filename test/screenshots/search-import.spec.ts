import type { Page } from '@playwright/test';

import { captureStates } from './capture';
import { buildSongsCsv, chooseImportFile } from '../browser/import-files';
import { tapControls, typeText } from '../browser/preview';

const GIGS_CSV = `My gigs
Date,Where,FROM,TO,Fee,Dress code
9/2/2026,The Blue Door,8:00pm,11:00pm,$450,Black
10/3/2026,Harbor Hall,7:30pm,10:30pm,"$1,250.00",Suits
11/7/2026,Café Olé,6pm,8pm,$200,
11/7/2026,,9pm,11pm,$150,
12/5/2026,the blue door,8:00pm,11:00pm,80% of door,Black
9/11/2027,Summit Lodge,5pm,8pm,$600,`;

const ANSWERS = ['Month first', 'Yes, all paid'];

function searchFor(query: string, ...taps: (string | RegExp)[]) {
  return async (page: Page) => {
    await typeText(page, 'Search', query);
    await tapControls(page, ...taps);
  };
}

function importFrom(kindLabel: string, contents: string | Buffer, ...taps: (string | RegExp)[]) {
  return {
    path: '/import',
    dataSetName: 'fresh' as const,
    async prepare(page: Page) {
      await chooseImportFile(page, kindLabel, contents);
      await tapControls(page, ...taps);
    },
  };
}

captureStates([
  {
    name: 'search-start',
    path: '/search',
    prepare: searchFor('shenandoah', /^Shenandoah/, /^Back$/, 'Clear search'),
  },
  { name: 'search-results', path: '/search', prepare: searchFor('harbor'), extraHeight: 300 },
  { name: 'search-typo', path: '/search', prepare: searchFor('shenadoah') },
  { name: 'search-group', path: '/search', prepare: searchFor('strings', 'See all money') },
  { name: 'search-no-results', path: '/search', dataSetName: 'fresh', prepare: searchFor('xylophone') },
  { name: 'search-extreme', path: '/search', dataSetName: 'extreme', prepare: searchFor('lantern') },
  { name: 'import', path: '/import', dataSetName: 'fresh' },
  { name: 'import-no-file', path: '/import/preview', dataSetName: 'fresh' },
  { name: 'import-refused', ...importFrom('Gigs', Buffer.from('Café', 'latin1')) },
  { name: 'import-date-question', ...importFrom('Gigs', GIGS_CSV) },
  { name: 'import-paid-question', ...importFrom('Gigs', GIGS_CSV, 'Month first') },
  { name: 'import-preview', ...importFrom('Gigs', GIGS_CSV, ...ANSWERS) },
  { name: 'import-problems', ...importFrom('Gigs', GIGS_CSV, ...ANSWERS, 'Problems'), extraHeight: 200 },
  {
    name: 'import-extreme',
    ...importFrom('Gigs', GIGS_CSV, ...ANSWERS),
    dataSetName: 'extreme',
    extraHeight: 400,
  },
  { name: 'import-columns', ...importFrom('Gigs', GIGS_CSV.replace('Where', 'Spot'), 'Choose a column') },
  { name: 'import-column-menu', ...importFrom('Gigs', GIGS_CSV, 'columns matched', 'Dress code:') },
  {
    name: 'import-locked',
    ...importFrom('Money', `Date,Vendor,Expense${'\n2027-03-15,Fourth Street Garage,5'.repeat(6)}`),
  },
  { name: 'import-progress', ...importFrom('Songs', buildSongsCsv(30_000), 'Import 30,000 rows') },
  { name: 'import-done', ...importFrom('Gigs', GIGS_CSV, ...ANSWERS, 'Import 4 rows') },
  { name: 'import-undo', ...importFrom('Gigs', GIGS_CSV, ...ANSWERS, 'Import 4 rows', /^Undo$/) },
]);
