import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { colors, radii, sizes, spacing } from '@/theme';

import { Column, Row } from '../../Flex';
import { GroupedRow } from '../../GroupedRow';
import { Icon } from '../../Icon';

interface DraggableRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  hasHandle: boolean;
  children: ReactNode;
}

/** One slice of a section's card. It turns opaque while it is dragged over other rows. */
export function DraggableRow({ name, isFirst, isLast, hasHandle, children }: DraggableRowProps) {
  const { activationAnimationProgress } = useItemContext();
  const fillOpacity = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));

  return (
    <View style={isFirst && styles.sectionGap}>
      <View>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.fill,
            isFirst && styles.firstFill,
            isLast && styles.lastFill,
            fillOpacity,
          ]}
        />
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          <Row align="stretch">
            {hasHandle && (
              <Sortable.Handle style={styles.handle}>
                <View testID={`drag-handle-${name}`}>
                  <Icon name="menu" color="textSecondary" />
                </View>
              </Sortable.Handle>
            )}
            <Column isFlexible>{children}</Column>
          </Row>
        </GroupedRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sectionGap: { paddingTop: spacing.md },
  fill: { backgroundColor: colors.toastBackground },
  firstFill: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastFill: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  handle: {
    width: sizes.touchTarget + spacing.xs,
    marginLeft: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
