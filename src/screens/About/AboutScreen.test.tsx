import { screen } from '@testing-library/react-native';
import manifest from '../../../package.json';
import { pressButton } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import packages from '../Licences/licences.generated.json';

describe('About', () => {
  beforeEach(async () => renderApp(await createTestContext(), { name: 'About' }));

  test.each([
    `Version ${manifest.version}`,
    /not affiliated with/,
    'Windows .pst files are not supported',
    'Mail rules cannot be migrated',
  ])('shows %s', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('leads to the privacy statement', async () => {
    await pressButton('Privacy');

    expect(screen.getByText('Mailtrunk collects no data about you.')).toBeOnTheScreen();
  });

  test('leads to the text of a licence', async () => {
    await pressButton('Open-source licences');

    await pressButton(/^@babel\/runtime/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

test('the licences cover every dependency that ships', () => {
  const listedNames = packages.map(({ name }) => name);

  expect(Object.keys(manifest.dependencies).filter((name) => !listedNames.includes(name))).toEqual([
    'expo-build-properties',
  ]);
});
