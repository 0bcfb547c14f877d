import { useEffect } from 'react';

import { FileChooser } from '@/components/import/FileChooser';
import { ImportIntroCard } from '@/components/import/ImportIntroCard';
import { LastImportCard } from '@/components/import/LastImportCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { setImportSetup, useLastImport } from '@/state/import';

export default function ImportScreen() {
  const lastImportQuery = useLastImport();
  // Releases the file's rows when the user leaves the import screens.
  useEffect(() => () => setImportSetup(null), []);

  return (
    <Screen header={<ScreenHeader title="Import" />}>
      <ScrollBody>
        <QueryContent query={lastImportQuery}>
          {(summary) => (summary ? <LastImportCard summary={summary} /> : <ImportIntroCard />)}
        </QueryContent>
        <FileChooser />
        <SectionHeader title="Saving as CSV" caption="Up to 10 MB" />
        <RowGroup>
          <ListRow title="Google Sheets" subtitle="File › Download › Comma-separated values" />
          <ListRow title="Excel" subtitle="File › Save As › CSV UTF-8" />
          <ListRow title="Numbers" subtitle="File › Export To › CSV" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
