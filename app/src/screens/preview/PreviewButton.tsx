import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { PhonePreview } from './PhonePreview';

// The native header has a fixed height.
const MAX_FONT_SCALE = 1.15;

export function PreviewButton({ phoneId }: { phoneId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const [isOpen, setIsOpen] = useState(false);
  // The navigator renders the header outside the screen's `PhoneScope`.
  const phone = usePhones().data?.find(({ id }) => id === phoneId);
  if (!phone || !isCaregiverPhone(phone)) return null;

  return (
    <>
      <Touchable
        aria-label={t('preview.open')}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={styles.pill}>
          <Icon name="visibility" color="primary" size={18} />
          {!isNarrowScreen && (
            <Text variant="detailBold" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('preview.open')}
            </Text>
          )}
        </Row>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={t('preview.title', { name: phone.seniorName })}
        onClose={() => setIsOpen(false)}
      >
        <PhonePreview phone={phone} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', marginHorizontal: spacing.sm },
  pill: {
    height: 40,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
