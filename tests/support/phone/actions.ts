import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is on screen and enabled, then taps it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForAbsence(text: string | RegExp) {
  // Not toBeNull, whose failure message serialises the element's whole fiber on every poll.
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** Scrolls the virtualised list on screen, whose rows are 100 px high in Jest. */
export function scrollListTo(offset: number) {
  fireEvent.scroll(screen.getByTestId('query-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: offset + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}
