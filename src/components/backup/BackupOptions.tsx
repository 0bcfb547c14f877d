import { router } from 'expo-router';

import { type BackupStatus, hasRecoveryCode } from '@/lib/backup/backup-status';

import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { BackupBenefits } from './BackupBenefits';
import { SettingSwitchRow } from '../settings/SettingSwitchRow';

interface BackupOptionsProps {
  status: BackupStatus;
}

export function BackupOptions({ status }: BackupOptionsProps) {
  return (
    <>
      {!status.isUnlocked && <BackupBenefits />}
      {status.isUnlocked && (
        <RowGroup>
          <SettingSwitchRow
            settingKey="isDataBackupOn"
            icon="database"
            iconColor="booked"
            title="Back up my data"
            subtitle="Gigs, money, setlists and settings"
          />
          {status.isOn && (
            <SettingSwitchRow
              settingKey="isPhotoBackupOn"
              icon="image"
              iconColor="expense"
              title="Back up receipt photos"
              subtitle="Each photo uploads once"
            />
          )}
        </RowGroup>
      )}
      <SectionHeader title="Getting it back" />
      <RowGroup>
        {hasRecoveryCode(status) && (
          <ListRow
            icon="key"
            iconColor="person"
            title="Recovery code"
            subtitle={status.isRecoveryCodeSaved ? 'Saved' : 'Not saved yet'}
            subtitleColor={status.isRecoveryCodeSaved ? undefined : 'date'}
            onPress={() => router.push('/backup/recovery-code')}
          />
        )}
        <ListRow
          icon="download-cloud"
          iconColor="income"
          title="Restore a backup"
          subtitle={status.isUnlocked ? 'From another phone or an earlier day' : 'Free on every plan'}
          onPress={() => router.push('/backup/restore')}
        />
      </RowGroup>
    </>
  );
}
