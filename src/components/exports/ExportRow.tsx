import { ActivityIndicator } from 'react-native';

import type { ServiceContext } from '@/services/context';
import { useAction } from '@/state/actions';
import { colors } from '@/theme';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';
import { SHARE_FAILURE_MESSAGE } from './share-failure';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'iconColor' | 'title' | 'subtitle'> {
  shareFile: (context: ServiceContext) => Promise<void>;
}

export function ExportRow({ shareFile, ...rowProps }: ExportRowProps) {
  const [startSharing, isSharing] = useAction(shareFile, SHARE_FAILURE_MESSAGE);
  const indicator = isSharing ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="share" color="textSecondary" size={18} />
  );
  return (
    <Touchable aria-busy={isSharing} onPress={startSharing}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
