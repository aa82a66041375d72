import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import type { Palette } from '../constants/palettes';
import { usePalette } from '../contexts/PaletteContext';
import { useSession } from '../hooks/useSession';
import { AppStack } from './AppStack';
import { useDeepLinks } from './deepLinks';
import { authScreens } from './groups/authScreens';
import { chatScreens } from './groups/chatScreens';
import { dealScreens } from './groups/dealScreens';
import { documentScreens } from './groups/documentScreens';
import { helpScreens } from './groups/helpScreens';
import { peopleScreens } from './groups/peopleScreens';
import { planScreens } from './groups/planScreens';
import { profileScreens, profileSetupScreens } from './groups/profileScreens';
import { valuationScreens } from './groups/valuationScreens';
import { HomeTabs } from './HomeTabs';
import { navigationRef } from './navigationRef';

const memberScreens = (
  <>
    <AppStack.Screen name="Home" component={HomeTabs} />
    {chatScreens}
    {dealScreens}
    {documentScreens}
    {helpScreens}
    {peopleScreens}
    {planScreens}
    {profileScreens}
    {valuationScreens}
  </>
);

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.filledDanger,
    },
  };
}

export function RootNavigator() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const { user, needsProfileSetup } = useSession();
  const [isHomeMounted, setIsHomeMounted] = useState(false);

  useDeepLinks(isHomeMounted);

  function handleStateChange() {
    setIsHomeMounted(navigationRef.getRootState()?.routes[0]?.name === 'Home');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      {/* Every screen has a dark header in both palettes. */}
      <StatusBar style="light" />
      <AppStack.Navigator screenOptions={{ headerShown: false }}>
        {needsProfileSetup && profileSetupScreens}
        {user ? memberScreens : authScreens}
      </AppStack.Navigator>
    </NavigationContainer>
  );
}
