import { router } from 'expo-router';

import { RestoreStatusCards } from '@/components/backup/RestoreStatusCards';
import { Button } from '@/components/Button';
import { LockedRow } from '@/components/LockedRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StateMessage } from '@/components/StateMessage';
import { useHasFeature } from '@/state/tier';

function openHome() {
  router.dismissTo('/');
}

export default function RestoredScreen() {
  const isBackupUnlocked = useHasFeature('backup');
  return (
    <Screen
      header={<ScreenHeader title="Restored" />}
      footer={<Button label="See my gigs" isFlexible onPress={openHome} />}
    >
      <ScrollBody>
        <StateMessage
          icon="check-circle"
          color="income"
          title="Welcome back"
          message="Your gigs, money, setlists and settings are on this phone."
        />
        <RestoreStatusCards onUndone={openHome} />
        {!isBackupUnlocked && <LockedRow feature="backup" title="Restore your purchase to keep backing up" />}
      </ScrollBody>
    </Screen>
  );
}
