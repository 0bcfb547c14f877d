import { formatRecoveryCode } from '@/lib/backup/recovery-code';
import { buildRecoveryCodePage, RECOVERY_PAGE_TITLE } from '@/lib/backup/recovery-code-page';
import { buildFileName } from '@/lib/file-name';

import { getInstallCredentials } from '../api/install-secret';
import { getToday, type ServiceContext } from '../context';
import { updateBackupState } from './backup-state';

export async function getRecoveryCode(context: ServiceContext): Promise<string> {
  return formatRecoveryCode((await getInstallCredentials(context)).secret);
}

async function buildPage(context: ServiceContext): Promise<string> {
  return buildRecoveryCodePage(await getRecoveryCode(context), getToday(context));
}

export async function copyRecoveryCode(context: ServiceContext) {
  await context.ports.clipboard.writeText(await getRecoveryCode(context));
}

export async function printRecoveryCode(context: ServiceContext) {
  await context.ports.documents.printHtml(await buildPage(context));
}

export async function shareRecoveryCode(context: ServiceContext) {
  const fileName = buildFileName(RECOVERY_PAGE_TITLE, 'pdf');
  await context.ports.documents.sharePdf({ fileName, html: await buildPage(context) });
}

export function confirmRecoveryCodeSaved(context: ServiceContext): Promise<void> {
  return updateBackupState(context, { isRecoveryCodeSaved: true });
}
