import type { InitialState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { KeepAwakeDuringWork } from './components/KeepAwakeDuringWork';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/ToastHost';
import { AppContext, type AppContextValue } from './contexts/AppContext';
import { NavigationRoot } from './navigation/NavigationRoot';

interface AppContentProps extends AppContextValue {
  initialState?: InitialState;
}

/** The app once its services have started. */
export function AppContent({ services, views, initialState }: AppContentProps): ReactElement {
  const contextValue = useMemo(() => ({ services, views }), [services, views]);
  const appearance = useStore(services.store, (state) => state.settings.appearance);
  return (
    <AppContext value={contextValue}>
      <ThemeProvider appearance={appearance}>
        <NavigationRoot initialState={initialState} />
        <ToastHost />
        <KeepAwakeDuringWork />
      </ThemeProvider>
    </AppContext>
  );
}
