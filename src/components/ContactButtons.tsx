import { buildCallUrl, buildEmailUrl, buildTextMessageUrl } from '@/lib/links';
import { openLink } from '@/services/links';
import { useAction } from '@/state/actions';

import { Row } from './Flex';
import { IconButton } from './IconButton';

interface ContactButtonsProps {
  contact: { name: string; phone: string; email: string };
}

/** One-tap call, text and e-mail, for the details that `contact` has. */
export function ContactButtons({ contact: { name, phone, email } }: ContactButtonsProps) {
  const [openUrl] = useAction(openLink);
  if (phone === '' && email === '') return null;
  return (
    <Row gap="sm">
      {phone !== '' && (
        <IconButton icon="phone" label={`Call ${name}`} onPress={() => openUrl(buildCallUrl(phone))} />
      )}
      {phone !== '' && (
        <IconButton
          icon="message-circle"
          label={`Text ${name}`}
          onPress={() => openUrl(buildTextMessageUrl(phone))}
        />
      )}
      {email !== '' && (
        <IconButton icon="mail" label={`E-mail ${name}`} onPress={() => openUrl(buildEmailUrl(email))} />
      )}
    </Row>
  );
}
