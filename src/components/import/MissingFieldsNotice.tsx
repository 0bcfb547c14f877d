import { type FieldId, IMPORT_FIELDS } from '@/lib/import/fields';
import { formatList } from '@/lib/text';

import { Notice } from '../Notice';

interface MissingFieldsNoticeProps {
  fieldIds: FieldId[];
  onPress?: () => void;
}

export function MissingFieldsNotice({ fieldIds, onPress }: MissingFieldsNoticeProps) {
  if (fieldIds.length === 0) return null;
  const labels = fieldIds.map((fieldId) => `the ${IMPORT_FIELDS[fieldId].label.toLowerCase()}`);
  return (
    <Notice
      title={`Choose a column for ${formatList(labels)}`}
      message="The file can’t be imported until you do."
      onPress={onPress}
    />
  );
}
