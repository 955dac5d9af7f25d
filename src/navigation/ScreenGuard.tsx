import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { ErrorState, StateView } from '../components/StateView';
import { useIsUnlocked } from '../stores/serviceStore';
import { useAppNavigation, type RouteParams } from './routes';

const UNLOCKED_ROUTES: ReadonlySet<keyof RouteParams> = new Set([
  'Browse',
  'ItemList',
  'ItemViewer',
  'Search',
  'Conversation',
  'Attachments',
  'CalendarMonth',
] as const);

interface ScreenGuardProps {
  routeName: keyof RouteParams;
  children: ReactNode;
}

/** Replaces a screen that failed to render, or that a refund has locked, and offers a recovery action. */
export function ScreenGuard({ routeName, children }: ScreenGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const isUnlocked = useIsUnlocked();
  const isHome = routeName === 'Archives';

  if (UNLOCKED_ROUTES.has(routeName) && !isUnlocked) {
    return (
      <Screen isScrollable={false}>
        <StateView
          icon="lock-closed"
          title="Read it with Mailtrunk Pro"
          message="Browsing and searching need a one-time purchase. Converting stays free."
          action={{ label: 'See Mailtrunk Pro', onPress: () => navigation.navigate('Upgrade') }}
        />
      </Screen>
    );
  }
  return (
    <ErrorBoundary
      renderError={(error, retry) => (
        <Screen isScrollable={false} hasBackButton={!isHome}>
          <ErrorState
            error={error}
            action={
              isHome
                ? { label: 'Try again', onPress: retry }
                : { label: 'Back to Archives', onPress: () => navigation.popToTop() }
            }
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
