import { z } from 'zod';

import { recoveryCodeField } from '@/lib/backup/recovery-code';
import { findBackupBySecret, type FoundBackup } from '@/services/backup/find-backup';
import { useAction } from '@/state/actions';
import { useOwnBackup } from '@/state/backup';
import { fontFamilies } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Flex';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';
import { SectionHeader } from '../SectionHeader';
import { SuggestionRow } from '../SuggestionRow';
import { Text } from '../Text';
import { useInstantFormatter } from './use-instant-formatter';

const formSchema = z.object({ code: recoveryCodeField });

interface RecoveryCodeFormProps {
  onFound: (backup: FoundBackup) => void;
}

export function RecoveryCodeForm({ onFound }: RecoveryCodeFormProps) {
  const ownBackup = useOwnBackup().data;
  const formatInstant = useInstantFormatter();
  const form = useRecordForm({
    schema: formSchema,
    defaultValues: { code: '' },
    saveRecord: (context, { code: secret }) => findBackupBySecret(context, secret),
    onSaved: onFound,
  });
  const [pasteCode] = useAction(async ({ ports }) => {
    const text = await ports.clipboard.readText();
    if (text !== '') form.setValue('code', text, { shouldValidate: true });
  }, 'Nothing could be pasted. Type the code instead.');

  return (
    <Screen
      header={<ScreenHeader title="Restore a backup" />}
      footer={<Button label="Find my backup" isFlexible isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <ScrollBody>
        <Text variant="subtitle" role="heading">
          Bring it all back
        </Text>
        <Text color="textSecondary">
          Enter the code you saved. You’ll see what’s in the backup before anything changes.
        </Text>
        <TextField
          control={form.control}
          name="code"
          label="Recovery code"
          content="notes"
          placeholder="32 letters and numbers"
          hint="Still have your old phone? It’s in Settings, under Backup and restore."
          inputProps={{
            autoCapitalize: 'characters',
            autoComplete: 'off',
            autoCorrect: false,
            spellCheck: false,
            enterKeyHint: 'go',
            submitBehavior: 'submit',
            onSubmitEditing: form.submitForm,
            style: { fontFamily: fontFamilies.mono },
          }}
        />
        <Row>
          <Button isCompact variant="secondary" icon="clipboard" label="Paste" onPress={pasteCode} />
        </Row>
        {ownBackup && (
          <>
            <SectionHeader title="No code needed" />
            <SuggestionRow
              icon="smartphone"
              iconColor="income"
              title="This phone’s backup"
              subtitle={formatInstant(ownBackup.latest.createdAt)}
              onPress={() => onFound(ownBackup)}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
