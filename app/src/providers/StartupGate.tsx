import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { i18n, LANGUAGE_TAGS } from '@/localization/i18n';
import { getLanguage } from '@/localization/locale';
import { useServices } from '@/services';
import type { TokenStorage } from '@/services/tokenStorage';
import { usePreferencesStore } from '@/stores/preferences';
import { setSession, useSessionStore } from '@/stores/session';
import { fontAssets } from '@/styles/typography';

import { connectHttpClient } from './connectHttpClient';

/** Keeps the splash screen up until the fonts, the preferences and the session are loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const { apiUrl } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useStoredState();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useAppLanguage();
  useSystemThemeSync();
  useEffect(() => connectHttpClient(apiUrl), [apiUrl]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}

function useStoredState(): boolean {
  const { tokenStorage } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(tokenStorage),
      usePreferencesStore.persist.rehydrate(),
    ]).then(() => setIsRestored(true));
    return useSessionStore.subscribe(({ session }) => void tokenStorage.saveSession(session));
  }, [tokenStorage]);

  return isRestored;
}

async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [session, tokensToRevoke] = await Promise.all([
    tokenStorage.loadSession(),
    tokenStorage.loadTokensToRevoke().catch((): string[] => []),
  ]);
  // The app may have been killed during a sign-out, before it deleted the session.
  setSession(session && tokensToRevoke.includes(session.token) ? null : session);
}

function useSystemThemeSync(): void {
  const { appearance } = useServices();
  const theme = usePreferencesStore((state) => state.theme);
  useEffect(() => appearance.applyTheme(theme), [appearance, theme]);
}

function useAppLanguage(): void {
  const preference = usePreferencesStore((state) => state.language);
  const systemLocales = useLocales();
  useEffect(() => {
    void i18n.changeLanguage(LANGUAGE_TAGS[getLanguage()]);
  }, [preference, systemLocales]);
}
