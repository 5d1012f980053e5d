import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { FieldError } from './FieldError';

const ALPHABETS = {
  digits: {
    ignored: /[^0-9]/g,
    inputProps: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  },
  alphanumeric: {
    ignored: /[^0-9A-Za-z]/g,
    inputProps: { autoCapitalize: 'characters', autoComplete: 'off' },
  },
} satisfies Record<string, { ignored: RegExp; inputProps: TextInputProps }>;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  length: number;
  alphabet: keyof typeof ALPHABETS;
  autoFocus?: boolean;
}

/** One box per character, over a single input so that paste and autofill work. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  label,
  length,
  alphabet,
  autoFocus,
}: CodeFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = t('forms.codeIncomplete', { length });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { required: message, minLength: { value: length, message } },
  });
  const code: string = value;
  const { ignored, inputProps } = ALPHABETS[alphabet];

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === length / 2 && styles.secondHalf,
                error && styles.invalid,
                isFocused && index === code.length && styles.current,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {code.charAt(index).toUpperCase()}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={code}
          onChangeText={(text) =>
            onChange(text.normalize('NFKC').replace(ignored, '').slice(0, length))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  secondHalf: { marginLeft: spacing.sm },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
