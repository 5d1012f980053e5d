import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/styles/colors';
import { radius, spacing } from '@/styles/metrics';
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
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row gap="md" style={styles.content}>
        <Icon name={icon} color={tone} />
        <Column grow accessible role="alert">
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="detail">{message}</Text>}
        </Column>
      </Row>
      {action && <Button {...action} variant="text" tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, columnGap: spacing.sm, borderRadius: radius.control },
  content: { flexGrow: 1, flexBasis: 190, paddingVertical: 10 },
});
