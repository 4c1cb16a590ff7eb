import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { getDeviceLocale, i18next } from '@/lib/i18n';
import { useDeviceSettings } from '@/lib/offline/device-settings';
import { applyShellSettings } from '@/lib/platform/app-shell';
import { COLORS, ColorSchemeContext } from '@/lib/theme';
import { GestureRoot } from '../ui/LongPressArea';
import { layout } from '../ui/layout-styles';
import { ToastHost } from '../ui/ToastHost';
import { UpdateGate } from './UpdateGate';

/** Serves the signed-out screens' mutations; each account has its own client. */
const signedOutQueryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });

export const AppProviders = ({ children }: { children: ReactNode }): ReactElement => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useDeviceSettings((settings) => settings.theme);
  const locale = useDeviceSettings((settings) => settings.locale) ?? getDeviceLocale();
  const scheme = theme === 'system' ? systemScheme : theme;

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: COLORS[scheme].bg } };
  }, [scheme]);

  useLayoutEffect(() => {
    if (i18next.language !== locale) void i18next.changeLanguage(locale);
    applyShellSettings({ theme, locale });
  }, [theme, locale]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].bg);
  }, [scheme]);

  return (
    <GestureRoot style={layout.fill}>
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <QueryClientProvider client={signedOutQueryClient}>
            <UpdateGate>{children}</UpdateGate>
          </QueryClientProvider>
          <ToastHost />
        </ThemeProvider>
      </ColorSchemeContext>
    </GestureRoot>
  );
};
