import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { useAlertBadgeCount } from '@/queries/alerts';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { PhonesScreen } from '@/screens/phones/PhonesScreen';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles, useTheme } from '@/styles/theme';
import { typography } from '@/styles/typography';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 68;
const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const alertCount = useAlertBadgeCount();

  function createTabOptions(
    title: string,
    icon: IconName,
    badgeCount = 0,
  ): BottomTabNavigationOptions {
    return {
      title,
      tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
      tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badgeCount}` : title,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.icon, focused && styles.focusedIcon]}>
          <Icon name={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
        </View>
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => <View style={styles.barSurface} />,
      }}
    >
      <Tab.Screen
        name="Phones"
        component={PhonesScreen}
        options={createTabOptions(t('tabs.phones'), 'smartphone')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createTabOptions(t('tabs.alerts'), 'notifications', alertCount)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), 'person')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: spacing.xs,
    borderTopWidth: 0,
    elevation: 0,
    backgroundColor: colors.background,
  },
  barSurface: {
    flex: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 8px ${colors.shadow}`,
  },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  focusedIcon: { backgroundColor: colors.primaryTint },
  label: { ...typography.badge, marginTop: spacing.xxs },
  badge: { fontFamily: typography.badge.fontFamily, color: colors.onPrimary },
}));
