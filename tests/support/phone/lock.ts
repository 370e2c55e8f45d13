import { pressControl } from './actions';

/** Taps `pin` on the keypad. */
export async function enterPin(pin: string) {
  for (const digit of pin) await pressControl(digit);
}
