import {act, fireEvent, screen} from '@testing-library/react-native';

const OVERLAY_TRANSITION_MS = 1000;

/** Presses the topmost matching control, then completes any overlay transition. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const [topmostControl] = screen.getAllByRole(role, {name}).slice(-1);
  fireEvent.press(topmostControl);
  await act(() => jest.advanceTimersByTimeAsync(OVERLAY_TRANSITION_MS));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
