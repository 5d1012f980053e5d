import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { FlatList, Linking, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListGroup, ListGroupItem, SectionTitle } from '@/components/ListGroup';
import { RowContent } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useScrollProps } from '@/components/useScrollProps';
import { radius, spacing } from '@/styles/metrics';
import { joinDetails } from '@/utils/text';
import logo from '@assets/logo.png';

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
        {ASSET_CREDITS.map(({ name, usage, license, url }) => (
          <CreditRow
            key={name}
            name={name}
            detail={joinDetails(t(`account.about.usage.${usage}`), license)}
            url={url}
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
            <CreditRow name={item.name} detail={item.license} url={item.url} />
          </ListGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

function CreditRow({ name, detail, url }: { name: string; detail: string; url: string }) {
  const { t } = useTranslation();
  function openLink() {
    Linking.openURL(url).catch(() => showToast(t('account.about.linkFailed', { url }), 'error'));
  }
  return (
    <Touchable role="link" onPress={openLink}>
      <RowContent
        title={name}
        detail={detail}
        trailing={<Icon name="open-in-new" color="textMuted" size={18} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: spacing.md },
  logo: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radius.card },
});
