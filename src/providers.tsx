import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { applyLanguage } from '@/i18n';
import { type Services, ServicesContext } from '@/services';
import { useAppearanceStore } from '@/stores/appearance';
import { ThemeContext, themes } from '@/theme';

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

export function Providers({ services, children }: ProvidersProps) {
  const preference = useAppearanceStore((state) => state.theme);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[preference === 'system' ? systemThemeName : preference];

  useEffect(() => services.applySystemTheme(preference), [services, preference]);
  useEffect(() => {
    // Android does not restart the app when the phone's language changes.
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.backend.queryClient}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            {children}
          </GestureHandlerRootView>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
