import { fireEvent, screen } from '@testing-library/react-native';
import {
  findButton,
  pressAndroidBack,
  queryHeading,
  renderApp,
  tapButton,
  tapControl,
} from './support/render-app';

describe('Back on a sheet', () => {
  beforeEach(async () => {
    await renderApp();
    await tapButton('Settings');
    await tapButton('Subscription: Free');
  });

  test('closes the sheet and keeps its screen', async () => {
    await pressAndroidBack();
    expect(queryHeading('Subscription')).toBeNull();
    expect(queryHeading('Settings')).toBeVisible();
  });

  test('leaves the screen on the second press', async () => {
    await pressAndroidBack();
    await pressAndroidBack();
    expect(queryHeading('Settings')).toBeNull();
    expect(queryHeading('Third Pass')).toBeVisible();
  });

  test('returns from Terms to the upgrade sheet', async () => {
    await tapButton('Upgrade to Premium');
    await tapButton('Terms');
    expect(queryHeading('Terms')).toBeVisible();
    await pressAndroidBack();
    expect(await findButton('Subscribe')).toBeVisible();
  });
});

describe.each([
  ['Log shave', 'Home', 'Log a shave'],
  ['New item', 'Den', 'Add razor'],
])('Back on the form "%s"', (title, tabName, buttonName) => {
  const findNotes = () => screen.findByLabelText('Notes');

  const changeFormAndPressBack = async () => {
    fireEvent.changeText(await findNotes(), 'Smooth');
    await pressAndroidBack();
  };

  beforeEach(async () => {
    await renderApp();
    await tapControl('tab', tabName);
    await tapButton(buttonName);
    await findNotes();
  });

  test('leaves at once if nothing changed', async () => {
    await pressAndroidBack();
    expect(queryHeading(title)).toBeNull();
  });

  test('leaves a changed form only after Discard', async () => {
    await changeFormAndPressBack();
    expect(queryHeading('Discard changes?')).toBeVisible();
    await tapButton('Discard');
    expect(queryHeading(title)).toBeNull();
  });

  test('keeps the values when a second press closes the question', async () => {
    await changeFormAndPressBack();
    await pressAndroidBack();
    expect(queryHeading(title)).toBeVisible();
    expect(await findNotes()).toHaveDisplayValue('Smooth');
  });
});

test('Back on another tab returns to Home', async () => {
  await renderApp();
  await tapControl('tab', 'Den');
  await pressAndroidBack();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
