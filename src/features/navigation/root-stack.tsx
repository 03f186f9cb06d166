import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  router,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { useLiveUpdates } from '@/api/use-live-updates';
import { IconButton } from '@/components/icon-button';
import { ToastHost } from '@/components/toast';
import { useAlertEffects } from '@/features/alerts/use-alert-effects';
import { useEntitlementCheck } from '@/features/premium/use-entitlement-check';
import { type Theme, typography, useTheme } from '@/theme';

import { useSaveFailureToast } from './use-save-failure-toast';

function buildNavigationTheme({ name, colors }: Theme): typeof DefaultTheme {
  const base = name === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
    },
  };
}

/** App-wide subscriptions. They are a separate component so that they never re-render the stack. */
function AppEffects() {
  useLiveUpdates();
  useEntitlementCheck();
  useAlertEffects();
  useSaveFailureToast();
  return null;
}

export function RootStack() {
  const { t } = useTranslation();
  const theme = useTheme();

  const pushOptions: NativeStackNavigationOptions = {
    title: '',
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: t('common.actions.back'),
    headerShadowVisible: false,
    headerTintColor: theme.colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: theme.colors.text,
      fontFamily: typography.section.fontFamily,
      fontSize: typography.section.fontSize,
    },
  };
  const modalOptions: NativeStackNavigationOptions = {
    ...pushOptions,
    presentation: 'modal',
    headerBackVisible: false,
    headerLeft: () => (
      <IconButton
        icon="close"
        accessibilityLabel={t('common.actions.close')}
        onPress={() => router.back()}
      />
    ),
  };

  return (
    <ThemeProvider value={buildNavigationTheme(theme)}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(modals)/') ? modalOptions : pushOptions
        }
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <AppEffects />
      <ToastHost />
    </ThemeProvider>
  );
}
