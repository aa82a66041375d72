import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const INITIAL_DATE = new Date(2027, 0, 11);
const SELECTED_DATE = new Date(2027, 1, 28);

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const dates = { value: INITIAL_DATE, minimumDate: INITIAL_DATE };
  render(<NativeDatePicker label="Date" isDark accentColor="blue" {...dates} {...handlers} />);
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

it('reports the preselected day and stays open on iOS', () => {
  const { onChange, onClose } = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  expect(onChange.mock.calls).toEqual([[INITIAL_DATE], [SELECTED_DATE]]);
  expect(onClose).not.toHaveBeenCalled();
});

it('reports only the confirmed day and closes on Android', () => {
  const { onChange, onClose } = renderPicker('android');

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  expect(onClose).toHaveBeenCalled();
});
