import { NavigationContainer } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

function renderSheets(titles) {
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <OverlayHost>
          {titles.map((title) => (
            <Sheet key={title} isVisible title={title} isTitleHidden onClose={jest.fn()}>
              <Text role="heading">{title}</Text>
            </Sheet>
          ))}
        </OverlayHost>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
}

test('opening a sheet closes the keyboard, which would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderSheets(['Export item']);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a screen reader reaches only the top sheet', () => {
  renderSheets(['Export selection', 'Save to']);

  expect(screen.getByRole('heading')).toHaveTextContent('Save to');
});

test('VoiceOver moves into a sheet that has opened', async () => {
  renderSheets(['Export item']);

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});
