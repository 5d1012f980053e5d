import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/metrics';

import { FieldError } from './FieldError';

interface FieldCaptionProps {
  errorMessage: string | undefined;
  hint: string | undefined;
  text: string;
  characterLimit: number | undefined;
}

/** The line under a text field: its error or else its hint, and a character counter. */
export function FieldCaption({ errorMessage, hint, text, characterLimit }: FieldCaptionProps) {
  if (!errorMessage && !hint && characterLimit === undefined) return null;
  // The server counts code points, not UTF-16 units.
  const characterCount = Array.from(text).length;
  return (
    <Row gap="sm" align="flex-start">
      <Column grow>
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : (
          <Text variant="detail" color="textMuted" style={styles.caption}>
            {hint}
          </Text>
        )}
      </Column>
      {characterLimit !== undefined && (
        <Text
          variant="detail"
          color={characterCount > characterLimit ? 'danger' : 'textMuted'}
          style={styles.caption}
        >
          {`${characterCount}/${characterLimit}`}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.xs } });
