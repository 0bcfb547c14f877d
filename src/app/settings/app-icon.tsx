import { AppIconGrid } from '@/components/app-icons/AppIconGrid';
import { AppIconImage } from '@/components/app-icons/AppIconImage';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { playSelectionHaptic } from '@/components/haptics';
import type { ConfirmationRequest } from '@/components/overlays/ConfirmationSheet';
import { showConfirmation } from '@/components/overlays/prompts';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Text } from '@/components/Text';
import { APP_ICON_LABELS, type AppIconId } from '@/lib/app-icons';
import { useAction } from '@/state/actions';
import { useAppIconId } from '@/state/app-icon';

const CLOSE_WARNING: ConfirmationRequest = {
  icon: 'grid',
  title: 'Change the icon?',
  message:
    'Your phone may close Showtally to change it. If it leaves your home screen, add it again from your list of apps.',
  confirmLabel: 'Change icon',
};

export default function AppIconScreen() {
  const query = useAppIconId();
  const [selectIcon] = useAction(async ({ ports: { appIcons } }, iconId: AppIconId) => {
    if (iconId === query.data) return;
    playSelectionHaptic();
    if (appIcons.canCloseApp && !(await showConfirmation(CLOSE_WARNING))) return;
    await appIcons.setIconId(iconId);
    await query.refetch();
  }, 'The icon couldn’t be changed. Try again.');

  return (
    <Screen header={<ScreenHeader title="App icon" />}>
      <ScrollBody>
        <QueryContent query={query}>
          {(iconId) => (
            <>
              <Card>
                <Row gap="lg">
                  <AppIconImage iconId={iconId} size={88} />
                  <Column isFlexible>
                    <Text variant="label">Your icon</Text>
                    <Text variant="subtitle">{APP_ICON_LABELS[iconId]}</Text>
                    <Text variant="caption">Every style is free.</Text>
                  </Column>
                </Row>
              </Card>
              <AppIconGrid selectedIconId={iconId} onSelect={selectIcon} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
