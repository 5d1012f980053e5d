import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListGroup, ListGroupItem, SectionTitle } from '@/components/ListGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useScrollProps } from '@/components/useScrollProps';
import { radius, spacing } from '@/styles/metrics';
import logo from '@assets/logo.png';

import { CreditRow } from './CreditRow';
import { ASSET_CREDITS, LIBRARY_CREDITS } from './credits';

export function AboutScreen() {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({ gap: 0 });
  const header = (
    <Column gap="md">
      <Column align="center" style={styles.brand}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text variant="figure">{t('account.about.appName')}</Text>
        <Text color="textMuted" selectable>
          {t('account.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
      <Banner
        isStatic
        tone="warning"
        icon="emergency"
        title={t('account.about.disclaimerTitle')}
        message={t('account.about.disclaimerMessage')}
      />
      <ListGroup title={t('account.about.credits')}>
        {ASSET_CREDITS.map((credit) => (
          <CreditRow
            key={credit.name}
            credit={credit}
            usage={t(`account.about.usage.${credit.usage}`)}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('account.about.libraries')} />
    </Column>
  );

  return (
    <ScreenFrame title={t('account.about.title')}>
      <FlatList
        {...scrollProps}
        data={LIBRARY_CREDITS}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={LIBRARY_CREDITS.length}>
            <CreditRow credit={item} />
          </ListGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: spacing.md },
  logo: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radius.card },
});
