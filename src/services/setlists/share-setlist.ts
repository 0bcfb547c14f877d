import { buildFileName } from '@/lib/file-name';
import type { Setlist } from '@/lib/setlists/setlist';
import { buildSetlistPage, buildSetlistText } from '@/lib/setlists/setlist-documents';

import type { ServiceContext } from '../context';

export function shareSetlistText({ ports }: ServiceContext, setlist: Setlist) {
  return ports.externalApps.shareText(buildSetlistText(setlist));
}

export function shareSetlistPdf({ ports }: ServiceContext, setlist: Setlist) {
  return ports.documents.sharePdf({
    fileName: buildFileName(setlist.name, 'pdf'),
    html: buildSetlistPage(setlist),
  });
}

export function printSetlist({ ports }: ServiceContext, setlist: Setlist) {
  return ports.documents.printHtml(buildSetlistPage(setlist));
}
