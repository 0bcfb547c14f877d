import { RecoveryCodeCard } from '@/components/backup/RecoveryCodeCard';
import { RecoveryCodeTiles } from '@/components/backup/RecoveryCodeTiles';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { LockedFeature } from '@/components/LockedFeature';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { hasRecoveryCode } from '@/lib/backup/backup-status';
import { confirmRecoveryCodeSaved } from '@/services/backup/recovery-code';
import { useAction } from '@/state/actions';
import { useBackupStatus, useRecoveryCode } from '@/state/backup';

export default function RecoveryCodeScreen() {
  const status = useBackupStatus().data;
  const codeQuery = useRecoveryCode();
  const [confirmSaved] = useAction(async (context) => {
    await confirmRecoveryCodeSaved(context);
    goBack();
  });
  const isLocked = status !== undefined && !hasRecoveryCode(status);
  const needsConfirmation = !isLocked && status?.isRecoveryCodeSaved === false;

  return (
    <Screen
      header={<ScreenHeader title="Recovery code" />}
      footer={
        needsConfirmation && (
          <Button icon="check" label="I’ve saved my code" isFlexible onPress={confirmSaved} />
        )
      }
    >
      <ScrollBody>
        {isLocked ? (
          <LockedFeature
            feature="backup"
            title="One code brings it all back"
            message="With automatic backup, your recovery code restores every gig on a new phone."
          />
        ) : (
          <>
            <QueryContent query={codeQuery}>
              {(code) => <RecoveryCodeCard recoveryCode={code} />}
            </QueryContent>
            <RecoveryCodeTiles />
            <RowGroup>
              <ListRow
                icon="smartphone"
                iconColor="booked"
                title="Keep it off this phone"
                subtitle="It’s how you get everything back if this phone is lost or broken."
              />
              <ListRow
                icon="eye-off"
                iconColor="person"
                title="Keep it to yourself"
                subtitle="Anyone who has it can read or delete your backup."
              />
              <ListRow
                icon="alert-circle"
                iconColor="date"
                title="We can’t reset it"
                subtitle="We never see it, which is why we can’t read your backup either."
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
