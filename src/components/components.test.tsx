import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { THEMES } from '@/theme';

import { AppText, FieldError, ListRow, Notice, ToastHost } from '.';

function renderWithTheme(element: ReactElement) {
  return render(<ThemeProvider theme={THEMES.light}>{element}</ThemeProvider>);
}

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('a screen reader speaks a field’s error', () => {
  renderWithTheme(<FieldError message="Enter an amount." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an amount.');
});

test('a screen reader speaks the title and the message of an error notice', () => {
  renderWithTheme(<Notice tone="error" title="Code expired" message="Ask your office for a new one." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Code expired. Ask your office for a new one.',
  );
});

test('a notice that is no error does not interrupt a screen reader', () => {
  renderWithTheme(<Notice tone="info" message="The office will confirm your booking." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('text with aria-live is a live region on Android', () => {
  renderWithTheme(<AppText aria-live="polite">2 of 3</AppText>);

  expect(screen.getByText('2 of 3')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a toast stays above the keyboard, and lets taps through', () => {
  jest.mocked(useKeyboardState).mockImplementation((selectState) => selectState({ height: 300 }));
  renderWithTheme(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );

  act(() => Toast.show({ type: 'success', text1: 'Saved' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 300, pointerEvents: 'none' });
});

test('a row’s title takes twice the lines with large text', () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });

  renderWithTheme(<ListRow title="The kitchen tap keeps dripping" titleLineCount={1} />);

  expect(screen.getByText('The kitchen tap keeps dripping')).toHaveProp('numberOfLines', 2);
});
