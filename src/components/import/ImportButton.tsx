import { countRowsByStatus, formatRowCount } from '@/lib/import/preview';
import { listOpenQuestions } from '@/lib/import/questions';
import type { CheckedPreview } from '@/services/import/import-file';
import { openUpgrade } from '@/state/actions';

import { Button } from '../Button';

interface ImportButtonProps {
  preview: CheckedPreview;
  onImport: () => void;
}

export function ImportButton({ preview, onImport }: ImportButtonProps) {
  const { missingFields, questions, lockedFeature } = preview;
  const { added, updated } = countRowsByStatus(preview.rows);

  function describeObstacle(): string | null {
    if (missingFields.length > 0) return 'Match the columns first';
    if (listOpenQuestions(questions).length > 0) return 'Answer the question first';
    return added + updated === 0 ? 'Nothing new to import' : null;
  }
  const obstacle = describeObstacle();
  return (
    <Button
      isFlexible
      label={obstacle ?? `Import ${formatRowCount(added + updated)}`}
      variant={obstacle ? 'secondary' : 'primary'}
      icon={lockedFeature ? 'lock' : undefined}
      isDisabled={obstacle !== null}
      onPress={lockedFeature ? () => openUpgrade(lockedFeature) : onImport}
    />
  );
}
