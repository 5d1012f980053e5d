import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  /** `rows`: a card of list rows. `cards`: separate cards. `grid`: two columns of photos. */
  shape?: 'rows' | 'cards' | 'grid';
  count?: number;
}

/** Stands in for content during its first load. */
export function Skeleton({ shape = 'rows', count = 4 }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulse]}
    >
      {shape === 'rows' && (
        <Card>
          {indexes.map((index) => (
            <RowShape key={index} />
          ))}
        </Card>
      )}
      {shape === 'cards' &&
        indexes.map((index) => (
          <Card key={index}>
            <RowShape />
            <Block height={44} />
          </Card>
        ))}
      {shape === 'grid' && (
        <Row wrap gap="md">
          {indexes.map((index) => (
            <Block key={index} height={180} flexBasis="40%" flexGrow={1} />
          ))}
        </Row>
      )}
    </Animated.View>
  );
}

function RowShape() {
  return (
    <Row gap="md" style={{ height: 50 }}>
      <Block width={sizes.iconBox} height={sizes.iconBox} />
      <Column grow gap="sm">
        <Block width="50%" height={14} />
        <Block width="80%" height={10} />
      </Column>
    </Row>
  );
}

function Block(size: ViewStyle) {
  const { colors } = useTheme();
  return (
    <Column style={[size, { borderRadius: radius.control, backgroundColor: colors.divider }]} />
  );
}
