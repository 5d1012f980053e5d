import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { radius, sizes, spacing } from '@/styles/metrics';
import { createThemedStyles, useTheme } from '@/styles/theme';
import { inputTypography } from '@/styles/typography';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <Card isEdgeToEdge style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
  },
}));
