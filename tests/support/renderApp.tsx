import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppContent } from '../../src/AppContent';
import { runInActScope } from '../setup/actScope';

/** Exposes its props, `html` and `onLinkPress` among them, on the element with the test ID. */
function RecordingHtmlView(props) {
  return <View testID="html-view" {...props} />;
}

/**
 * Renders the whole app on `context`, with `route` (`{ name, params }`) above Archives. Background
 * services are not started, so a test starts the ones that it needs.
 */
export async function renderApp(context, route = null, views = {}) {
  const routes =
    route && route.name !== 'Archives' ? [{ name: 'Archives' }, route] : [{ name: 'Archives' }];
  render(
    <GestureHandlerRootView>
      <AppContent
        services={context}
        views={{ HtmlView: RecordingHtmlView, DragSource: null, ...views }}
        initialState={{ routes }}
      />
    </GestureHandlerRootView>,
  );
  await runInActScope(() => context.tasks.waitForTasks({ kind: 'read' }));
}
