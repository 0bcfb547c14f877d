import { router } from 'expo-router';

import { useAction } from '@/state/actions';

import { IconButton } from '../IconButton';
import { QUICK_ACTIONS, type QuickActionTarget } from './quick-actions';
import { showActionMenu } from '../overlays/prompts';

interface QuickActionsButtonProps {
  target?: QuickActionTarget;
}

export function QuickActionsButton({ target = {} }: QuickActionsButtonProps) {
  const [openMenu] = useAction((context) => {
    const actions = context.settingsStore.getState().quickActionIds.map((id) => QUICK_ACTIONS[id]);
    return showActionMenu(target.bookingId ? 'Quick actions for this gig' : 'Quick actions', [
      ...actions.map((action) => ({ ...action, onSelect: () => action.runAction(context, target) })),
      {
        label: 'Choose quick actions',
        icon: 'sliders',
        color: 'potential',
        onSelect: () => router.navigate('/settings/quick-actions'),
      },
    ]);
  });
  return <IconButton icon="zap" label="Quick actions" onPress={openMenu} />;
}
