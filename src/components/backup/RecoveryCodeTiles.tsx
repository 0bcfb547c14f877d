import { copyRecoveryCode, printRecoveryCode, shareRecoveryCode } from '@/services/backup/recovery-code';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { ActionTile } from '../ActionTile';
import { Row } from '../Flex';

export function RecoveryCodeTiles() {
  const [copyCode] = useAction(async (context) => {
    await copyRecoveryCode(context);
    showToast({ message: 'Copied. Paste it into your password manager.' });
  }, 'The code couldn’t be copied. Try again.');
  const [printCode] = useAction(printRecoveryCode, 'The code couldn’t be printed. Try again.');
  const [shareCode] = useAction(shareRecoveryCode, 'The PDF couldn’t be made. Try again.');

  return (
    <Row gap="sm" align="stretch">
      <ActionTile label="Copy" icon="copy" color="person" onPress={copyCode} />
      <ActionTile label="Print" icon="printer" color="date" onPress={printCode} />
      <ActionTile label="Save PDF" icon="file-text" color="income" onPress={shareCode} />
    </Row>
  );
}
