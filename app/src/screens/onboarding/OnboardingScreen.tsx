import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { setPreferences } from '@/stores/preferences';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import {
  AlertsCardIllustration,
  ContactsCardIllustration,
  ILLUSTRATION_HEIGHT,
  PairingCardIllustration,
} from './illustrations';

const PANEL_HEIGHT = ILLUSTRATION_HEIGHT + 60;
const TEXT_AND_CONTROLS_HEIGHT = 370;
const CARDS = [
  { key: 'pairing', Illustration: PairingCardIllustration },
  { key: 'contacts', Illustration: ContactsCardIllustration },
  { key: 'alerts', Illustration: AlertsCardIllustration },
] as const;

const finishOnboarding = () => setPreferences({ hasSeenOnboarding: true });

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;
  const scale = Math.min(1, (height - TEXT_AND_CONTROLS_HEIGHT) / PANEL_HEIGHT);

  function showNextCard() {
    setCardIndex(cardIndex + 1);
    pager.current?.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
  }

  function trackSettledCard(scrollOffset: number) {
    const nearestIndex = Math.round(scrollOffset / width);
    if (Math.abs(scrollOffset - nearestIndex * width) < 1) setCardIndex(nearestIndex);
  }

  const footer = (
    <>
      <Row aria-hidden gap="sm" justify="center" style={styles.dots}>
        {CARDS.map(({ key }, index) => (
          <View key={key} style={[styles.dot, index === cardIndex && styles.currentDot]} />
        ))}
      </Row>
      <Button
        label={t(isLastCard ? 'onboarding.start' : 'onboarding.next')}
        onPress={isLastCard ? finishOnboarding : showNextCard}
      />
    </>
  );

  return (
    <ScreenFrame gutter={spacing.xl} footer={footer}>
      <Row justify="flex-end" style={styles.topBar}>
        <Button variant="text" label={t('onboarding.skip')} onPress={finishOnboarding} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        tabIndex={0}
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackSettledCard(nativeEvent.contentOffset.x)}
      >
        {CARDS.map(({ key, Illustration }, index) => (
          <ScrollView key={key} style={{ width }} contentContainerStyle={styles.card}>
            <GradientPanel style={{ height: PANEL_HEIGHT * scale }}>
              <View style={{ transform: [{ scale }] }}>
                <Illustration />
              </View>
            </GradientPanel>
            <Column gap="md" aria-hidden={index !== cardIndex}>
              <Text role="heading" variant="page" isCentered style={styles.title}>
                {t(`onboarding.${key}.title`)}
              </Text>
              <Text color="textMuted" isCentered>
                {t(`onboarding.${key}.message`)}
              </Text>
            </Column>
          </ScrollView>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl },
  title: { alignSelf: 'center' },
  dots: { paddingBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
