import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/styles/theme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface PhotoProps {
  name: string;
  source: ImageProps['source'];
  initialsSize: number;
  style: StyleProp<ViewStyle>;
}

/** A person's photo, over their initials while it loads or when there is none. */
export function Photo({ name, source, initialsSize, style }: PhotoProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Text
        variant="title"
        color="primary"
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

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));
