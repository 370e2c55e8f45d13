import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { THEMES } from '@/theme';

import { AppText } from '../AppText';
import { FieldError } from '../controls/Field';
import { Notice } from './Notice';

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
