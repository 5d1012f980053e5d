import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/styles/colors';
import { radius, spacing } from '@/styles/metrics';
import { FADE_IN } from '@/styles/motion';
import { useTheme } from '@/styles/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import type { DisabledProps } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: DisabledProps & { label: string; onPress: () => void; isLoading?: boolean };
  /** Set it for standing information, which screen readers then read in order and do not announce. */
  isStatic?: boolean;
}

export function Banner({ tone, icon, title, message, action, isStatic = false }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(isStatic ? undefined : title);
  return (
    <Animated.View
      entering={FADE_IN}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row gap="md" style={styles.content}>
        <Icon name={icon} color={tone} />
        <Column grow accessible role={isStatic ? undefined : 'alert'}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="detail">{message}</Text>}
        </Column>
      </Row>
      {action && <Button {...action} variant="text" tone={tone} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    columnGap: spacing.sm,
    borderRadius: radius.control,
  },
  content: { flexGrow: 1, flexBasis: 190, paddingVertical: 10 },
});
