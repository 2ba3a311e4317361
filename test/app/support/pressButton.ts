import {fireEvent, screen, waitFor} from '@testing-library/react-native';

/** Waits until the button is enabled. A query by label is much faster than one by role. */
export async function pressButton(label: string | RegExp) {
  const button = await waitFor(() => {
    const [match] = screen
      .getAllByLabelText(label)
      .filter(({props}) => props.role === 'button');
    expect(match).toBeEnabled();
    return match;
  });
  fireEvent.press(button);
}
