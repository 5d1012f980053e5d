import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export function ControlCard({
  title,
  icon,
  children,
}: PropsWithChildren<{ title: string; icon: IconName }>) {
  return (
    <View role="region" aria-label={title}>
      <Card>
        <Row gap="md">
          <IconBox icon={icon} />
          <Text role="heading" aria-level={2} variant="header">
            {title}
          </Text>
        </Row>
        {children}
      </Card>
    </View>
  );
}

export function Caption({ children }: PropsWithChildren) {
  return (
    <Text variant="detail" color="textMuted">
      {children}
    </Text>
  );
}
