import { useState } from 'react';

import { goBack } from '../screen/navigation';
import { StateMessage } from '../StateMessage';
import { ZoomablePhoto } from './ZoomablePhoto';

const MISSING_PHOTO_COPY = {
  title: 'This photo isn’t on your phone',
  message:
    'The expense is safe. If you backed up receipt photos, a restore brings it back. Or add a new photo to the expense.',
};
const DAMAGED_PHOTO_COPY = {
  title: 'This photo can’t be opened',
  message: 'Its file is damaged. The expense is safe, and you can add a new photo to it.',
};

interface ReceiptViewerProps {
  /** Null when the file is missing. */
  uri: string | null;
}

export function ReceiptViewer({ uri }: ReceiptViewerProps) {
  const [isDamaged, setIsDamaged] = useState(false);
  if (uri !== null && !isDamaged) return <ZoomablePhoto uri={uri} onError={() => setIsDamaged(true)} />;
  return (
    <StateMessage
      icon="camera-off"
      color="date"
      {...(isDamaged ? DAMAGED_PHOTO_COPY : MISSING_PHOTO_COPY)}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
