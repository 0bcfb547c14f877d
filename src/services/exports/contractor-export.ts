import {
  buildContractorCsv,
  buildContractorPage,
  type ContractorExport,
} from '@/lib/exports/contractor-documents';
import { buildFileName } from '@/lib/file-name';

import type { ServiceContext } from '../context';
import { getDocumentFormatter } from '../settings';
import { readTaxId } from '../tax-id-store';
import { getContractorSummary } from '../taxes/contractors';

export interface ContractorExportRequest {
  year: number;
  format: 'csv' | 'pdf';
  includesTaxIds: boolean;
}

export async function shareContractorExport(context: ServiceContext, request: ContractorExportRequest) {
  const { year, format, includesTaxIds } = request;
  const summary: ContractorExport = {
    ...(await getContractorSummary(context, year)),
    taxIdsByPersonId: new Map(),
  };
  if (includesTaxIds) {
    for (const { id } of summary.contractors) summary.taxIdsByPersonId.set(id, await readTaxId(context, id));
  }

  const { documents } = context.ports;
  const fileName = buildFileName(`Showtally 1099 summary ${year}`, format);
  if (format === 'csv') return documents.shareCsv({ fileName, text: buildContractorCsv(summary) });
  const ownerName = context.settingsStore.getState().invoiceSender.name;
  return documents.sharePdf({
    fileName,
    html: buildContractorPage(summary, ownerName, getDocumentFormatter(context)),
  });
}
