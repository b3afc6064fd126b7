import { fireEvent, screen } from '@testing-library/react-native';

import { api } from './render-app';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function requestCode(email: string) {
  await fillField('Email address', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
}

export async function signIn(email: string) {
  await requestCode(email);
  await fillField('Sign-in code', await api.readSignInCode(email));
}
