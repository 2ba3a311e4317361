import {fireEvent, screen} from '@testing-library/react-native';
import type {TestServer} from '../../support/server';
import {readLatestCode} from '../../support/serverActions';

export async function submitPhone(phone: string) {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone);
  fireEvent.press(await screen.findByRole('button', {name: 'Send code'}));
}

export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

export async function signIn(server: TestServer, phone: string) {
  await submitPhone(phone);
  await screen.findByLabelText('6-digit code');
  await enterCode(readLatestCode(server, phone));
}

export async function signOut() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Profile'}));
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await screen.findByLabelText('Phone number');
}
