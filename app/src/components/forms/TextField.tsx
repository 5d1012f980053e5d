import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/styles/metrics';
import { createThemedStyles, useTheme } from '@/styles/theme';
import { inputTypography, typography } from '@/styles/typography';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { FieldCaption } from './FieldCaption';

const MULTILINE_HEIGHT = 120;

/** The keyboard and autofill behaviour of each kind of content. */
const INPUT_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phoneNumber: { inputMode: 'tel' },
  currentPassword: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  newPassword: { autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'autoComplete' | 'autoFocus' | 'multiline' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  kind?: keyof typeof INPUT_PROPS;
  hint?: string;
  isOptional?: boolean;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  isOptional,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: !isOptional && t('errors.required') } });
  const isPassword = kind === 'currentPassword' || kind === 'newPassword';
  const focusColor = isFocused ? 'primary' : undefined;
  const highlightColor = error ? 'danger' : focusColor;
  const isLabelCentered = !isFocused && value === '' && !inputProps.multiline && fontScale <= 1;

  return (
    <Column gap="xs">
      <Row
        style={[
          styles.box,
          highlightColor && {
            borderColor: colors[highlightColor],
            boxShadow: `0 0 0 1px ${colors[highlightColor]}`,
          },
        ]}
      >
        <Text
          aria-hidden
          variant={isLabelCentered ? 'body' : 'detail'}
          color={highlightColor ?? 'textMuted'}
          numberOfLines={1}
          style={[styles.label, isLabelCentered && styles.centeredLabel]}
        >
          {label}
        </Text>
        <TextInput
          {...INPUT_PROPS[kind]}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={scheme}
          style={[
            styles.input,
            { paddingTop: spacing.sm + typography.detail.lineHeight * fontScale },
            inputProps.multiline && {
              minHeight: MULTILINE_HEIGHT * fontScale,
              textAlignVertical: 'top',
            },
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            accessibilityLabel={t(isRevealed ? 'forms.hidePassword' : 'forms.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <FieldCaption
        errorMessage={error?.message}
        hint={hint}
        text={value}
        characterLimit={characterLimit}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  centeredLabel: { top: (sizes.input - 2 - typography.body.lineHeight) / 2 },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    color: colors.text,
  },
}));
