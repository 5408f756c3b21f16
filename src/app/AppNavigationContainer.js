import { NavigationContainer } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { navigationTheme } from '../theme/navigationTheme.js';

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Arcbook` : 'Arcbook'),
};

// A full-screen back swipe would take over the chart's drag on iOS.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** `linkingConfig` maps screens to URL paths. */
export function AppNavigationContainer({ linkingConfig, children }) {
  const linking = useMemo(
    () => ({ prefixes: [createURL('/')], config: linkingConfig }),
    [linkingConfig],
  );
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
