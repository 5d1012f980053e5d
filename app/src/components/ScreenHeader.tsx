import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Column, Row } from './Stack';
import { Text } from './Text';

// The native bar has a fixed height, so its text cannot scale as far as the content's.
const MAX_FONT_SCALE = 1.15;
const BACK_BUTTON_WIDTH = 72;
const ACTION_WIDTH = 112;
const NARROW_ACTION_WIDTH = 48;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerLeading?: ReactNode;
  /** On a narrow screen it has room for an icon only. */
  headerAction?: ReactNode;
}

/** Fills the native stack's header of the current screen. */
export function ScreenHeader({ title, subtitle, headerLeading, headerAction }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const actionWidth = useIsNarrowScreen() ? NARROW_ACTION_WIDTH : ACTION_WIDTH;

  useLayoutEffect(() => {
    const maxWidth = width - BACK_BUTTON_WIDTH - (headerAction ? actionWidth : 0);
    const options: NativeStackNavigationOptions = {
      title,
      headerRight: headerAction ? () => headerAction : undefined,
      headerTitle: () => (
        <Row gap="md" style={{ maxWidth }}>
          {headerLeading}
          <Column style={{ flexShrink: 1 }}>
            <Text
              role={title ? 'heading' : undefined}
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="detail"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
      ),
    };
    navigation.setOptions(options);
  }, [navigation, width, actionWidth, title, subtitle, headerLeading, headerAction]);

  return null;
}
