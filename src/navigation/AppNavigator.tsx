import {
  CardStyleInterpolators,
  createStackNavigator,
  TransitionPresets,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/About/AboutScreen';
import { ArchiveDetailScreen } from '../screens/ArchiveDetail/ArchiveDetailScreen';
import { ArchivesScreen } from '../screens/Archives/ArchivesScreen';
import { AttachmentsScreen } from '../screens/Attachments/AttachmentsScreen';
import { BrowseScreen } from '../screens/Browse/BrowseScreen';
import { CalendarMonthScreen } from '../screens/CalendarMonth/CalendarMonthScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { ConvertScreen } from '../screens/Convert/ConvertScreen';
import { ImportStepsScreen } from '../screens/ImportSteps/ImportStepsScreen';
import { ItemListScreen } from '../screens/ItemList/ItemListScreen';
import { ItemViewerScreen } from '../screens/ItemViewer/ItemViewerScreen';
import { JobScreen } from '../screens/Job/JobScreen';
import { JobLogScreen } from '../screens/JobLog/JobLogScreen';
import { JobReportScreen } from '../screens/JobReport/JobReportScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import type { RouteParams } from './routes';
import { ScreenGuard } from './ScreenGuard';

const Stack = createStackNavigator<RouteParams>();

export function AppNavigator(): ReactElement {
  const reducedMotionOptions = useReducedMotion()
    ? { cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter }
    : {};
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...reducedMotionOptions }}
      screenLayout={({ route, children }) => (
        <ScreenGuard routeName={route.name}>{children}</ScreenGuard>
      )}
    >
      <Stack.Screen name="Archives" component={ArchivesScreen} />
      <Stack.Screen name="ArchiveDetail" component={ArchiveDetailScreen} />
      <Stack.Screen name="Convert" component={ConvertScreen} />
      <Stack.Screen name="Job" component={JobScreen} />
      <Stack.Screen name="JobLog" component={JobLogScreen} />
      <Stack.Screen name="JobReport" component={JobReportScreen} />
      <Stack.Screen name="ImportSteps" component={ImportStepsScreen} />
      <Stack.Screen name="Browse" component={BrowseScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="ItemViewer" component={ItemViewerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="Attachments" component={AttachmentsScreen} />
      <Stack.Screen name="CalendarMonth" component={CalendarMonthScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen
        name="Upgrade"
        component={UpgradeScreen}
        options={{ ...TransitionPresets.ModalSlideFromBottomIOS, ...reducedMotionOptions }}
      />
    </Stack.Navigator>
  );
}
