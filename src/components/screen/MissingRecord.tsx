import { StateMessage } from '../StateMessage';
import { goBack } from './navigation';

interface MissingRecordProps {
  recordLabel: string;
}

export function MissingRecord({ recordLabel }: MissingRecordProps) {
  return (
    <StateMessage
      icon="help-circle"
      color="potential"
      title={`This ${recordLabel} is gone`}
      message="It was deleted, or the link is out of date."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
