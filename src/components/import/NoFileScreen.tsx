import { router } from 'expo-router';

import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { StateMessage } from '../StateMessage';

/** For a link that opens a later step of the import directly. */
export function NoFileScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <StateMessage
        icon="file-text"
        title="No file is open"
        message="Choose the spreadsheet that you want to import."
        action={{ label: 'Choose a file', onPress: () => router.dismissTo('/import') }}
      />
    </Screen>
  );
}
