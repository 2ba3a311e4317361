import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Modal, ScrollView, View} from 'react-native';
import {TextField} from '../../src/components/Input/TextField';
import {ScreenContent} from '../../src/components/Screen/ScreenContent';
import {SheetOverlay} from '../../src/components/Sheet/SheetOverlay';
import {setPlatform} from '../adapters/setPlatform';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('when the keyboard shrinks a form to 300 points', () => {
  function openKeyboard({fieldTop}: {fieldTop: number}) {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) =>
        onSuccess(0, fieldTop, 350, 84),
      );
    render(
      <ScreenContent paddingBottom={0}>
        <TextField label="Name" />
      </ScreenContent>,
    );
    fireEvent(screen.getByLabelText('Name'), 'focus');
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: {layout: {height: 300}},
    });
  }

  test('a focused field below the edge scrolls into view', () => {
    openKeyboard({fieldTop: 500});

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 300});
  });

  test('a focused field that is still visible stays in place', () => {
    openKeyboard({fieldTop: 100});

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test('on Android, a field in a sheet takes the focus only after the dialog is shown', () => {
  jest.useFakeTimers();
  setPlatform('android');
  render(
    <SheetOverlay label="Edit name" onRequestClose={jest.fn()}>
      <TextField label="Name" autoFocus />
    </SheetOverlay>,
  );
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('an error with a countdown is announced once', () => {
  render(<TextField label="Code" error="Wait 30 seconds" />);
  screen.rerender(<TextField label="Code" error="Wait 29 seconds" />);

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['Wait 30 seconds']]);
});
