import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { OverlayHost } from '../components/Overlay';
import { useTheme } from '../contexts/ThemeContext';
import { useSystemSearchResults } from '../hooks/useSystemSearchResults';
import { AddArchiveFlow } from '../screens/AddArchive/AddArchiveFlow';
import { AppNavigator } from './AppNavigator';

/** The flows that start outside the app and navigate, and so must wait for the navigator. */
function ExternalEntryPoints(): ReactElement {
  useSystemSearchResults();
  return <AddArchiveFlow />;
}

export function NavigationRoot({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.background } }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <AppNavigator />
      </OverlayHost>
      {isReady && <ExternalEntryPoints />}
    </NavigationContainer>
  );
}
