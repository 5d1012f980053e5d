import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/styles/theme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

// People without a photo are easier to tell apart in different colours.
const TONES = ['info', 'warning', 'primary'] as const;

interface PhotoProps {
  name: string;
  source: ImageProps['source'];
  initialsSize: number;
  style: StyleProp<ViewStyle>;
}

/** A person's photo, over their initials while it loads or when there is none. */
export function Photo({ name, source, initialsSize, style }: PhotoProps) {
  const { colors } = useTheme();
  const tone = TONES[((name.codePointAt(0) ?? 0) + name.length) % TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Text
        variant="title"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: initialsSize, lineHeight: initialsSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
