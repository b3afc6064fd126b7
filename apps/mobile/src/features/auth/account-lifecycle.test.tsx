import { MINUTE_MS } from '@reach/contracts/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { network } from '../../../test/network';
import { api, openUrl, renderApp } from '../../../test/render-app';
import { fillField, pressButton, requestCode, signIn } from '../../../test/user-actions';

/** Submits a sign-in code 10 minutes after it was sent, and returns the email address. */
async function submitExpiredCode() {
  const email = api.createEmail();
  await renderApp();
  await requestCode(email);
  await api.advanceClock(10 * MINUTE_MS);
  await fillField('Sign-in code', await api.readSignInCode(email));
  return email;
}

async function signUpAsSeeker() {
  fireEvent.press(await screen.findByRole('radio', { name: /I'm a Seeker/ }));
  await fillField('Display name', 'trailkid');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create account');
}

async function completeProfileStep(handle: string) {
  await fillField('Handle', handle);
  fireEvent.press(screen.getByRole('radio', { name: 'Athlete' }));
  await pressButton('Continue');
  await screen.findByText('Do you charge GST?');
}

async function completeGstStep(abn: string) {
  fireEvent.press(screen.getByRole('radio', { name: /Registered for GST/ }));
  await fillField('ABN', abn);
  await fillField('Legal or business name', 'Example Pty Ltd');
  await pressButton('Continue');
}

async function completePayoutStep() {
  await fillField('Account name', 'Example Pty Ltd');
  await fillField('BSB', '062-000');
  await fillField('Account number', '1234 5678');
  await pressButton('Create profile');
}

describe('sign-in', () => {
  test('opens the Seeker tabs for an address typed with capitals and spaces', async () => {
    await api.createSeeker({ email: 'returning@example.com' });
    await renderApp();

    await signIn(' Returning@Example.com ');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('skips onboarding for a Creator who has a profile', async () => {
    const creator = await api.createCreator();
    await renderApp();

    await signIn(creator.email);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('rejects a malformed email address', async () => {
    await renderApp();

    await fillField('Email address', 'name@example');
    await pressButton('Email me a code');

    expect(await screen.findByText('Enter a valid email address')).toBeVisible();
  });

  test('shows "Try again later" when the server is unreachable', async () => {
    await renderApp();
    network.blockServer();

    await fillField('Email address', api.createEmail());
    await pressButton('Email me a code');

    expect(await screen.findByText('Try again later')).toBeVisible();
  });

  test('rejects a code after 10 minutes', async () => {
    await submitExpiredCode();

    expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeVisible();
  });

  test('disables Continue for a refused code', async () => {
    await renderApp();
    await requestCode(api.createEmail());

    await fillField('Sign-in code', '482910');

    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Continue', busy: false })).toBeDisabled();
  });

  test('accepts a new code after the first one expired', async () => {
    const email = await submitExpiredCode();

    await pressButton('Send a new code');
    await screen.findByText('We sent you a new code');
    await fillField('Sign-in code', await api.readSignInCode(email));

    expect(await screen.findByText('How will you use Reach?')).toBeVisible();
  });

  test('explains a suspension', async () => {
    await renderApp();
    await requestCode(api.createEmail());
    const body = JSON.stringify({ error: { code: 'account_suspended', message: 'This account is suspended.' } });
    jest.mocked(fetch).mockResolvedValueOnce(new Response(body, { status: 403 }));

    await fillField('Sign-in code', '123456');

    expect(await screen.findByText('Your account is suspended')).toBeVisible();
  });

  test('stays signed in after a restart', async () => {
    const seeker = await api.createSeeker();
    const { restartApp } = await renderApp();
    await signIn(seeker.email);
    await screen.findByRole('tab', { name: 'Discover' });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });
});

describe('sign-up', () => {
  test('requires a choice of role', async () => {
    await renderApp({ account: { email: api.createEmail(), user: null } });

    await fillField('Display name', 'trailkid');
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Create account');

    expect(await screen.findByText('Choose a role')).toBeVisible();
  });

  test('requires the age and terms confirmation', async () => {
    await renderApp({ account: { email: api.createEmail(), user: null } });

    await fillField('Display name', 'trailkid');
    await pressButton('Create account');

    expect(await screen.findByText("Confirm that you're 18 or older and accept the terms")).toBeVisible();
  });

  test('opens the profile link that launched the app', async () => {
    await api.createCreator({ handle: 'launch_link' });
    await renderApp({ initialUrl: '/@launch_link' });

    await signIn(api.createEmail());
    await signUpAsSeeker();

    expect(await screen.findByText(/@launch_link/)).toBeVisible();
  });

  test('opens a profile link that arrived during sign-up', async () => {
    await api.createCreator({ handle: 'late_link' });
    await renderApp({ account: { email: api.createEmail(), user: null } });
    await screen.findByText('How will you use Reach?');

    openUrl('reach://@late_link');
    await signUpAsSeeker();

    expect(await screen.findByText(/@late_link/)).toBeVisible();
  });
});

describe('Creator onboarding', () => {
  test('creates the profile from unnormalized input', async () => {
    const account = await api.createUser('creator');
    await renderApp({ account });

    await completeProfileStep(' @New_Runner');
    await completeGstStep('51 824 753 556');
    await completePayoutStep();
    await pressButton('Skip for now');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await api.callRoute(account, 'GET /v1/me/creator-profile')).toMatchObject({
      handle: 'new_runner',
      category: 'athlete',
      gstNumber: '51824753556',
      payoutLastDigits: '678',
    });
  });

  test('reports a taken handle while it is typed', async () => {
    await api.createCreator({ handle: 'first_owner' });
    await renderApp({ account: await api.createUser('creator') });

    await fillField('Handle', 'First_Owner');

    expect(await screen.findByText('That handle is taken')).toBeVisible();
  });

  test('returns to the handle when it is taken before the last step', async () => {
    await renderApp({ account: await api.createUser('creator') });
    await completeProfileStep('contested');
    await pressButton('Continue');
    await api.createCreator({ handle: 'contested' });

    await completePayoutStep();

    expect(await screen.findByText('That handle is taken')).toBeVisible();
  });

  test('rejects an ABN with an invalid checksum', async () => {
    await renderApp({ account: await api.createUser('creator') });
    await completeProfileStep('wrong_abn');

    await completeGstStep('51 824 753 557');

    expect(await screen.findByText("That ABN isn't valid. Check each digit.")).toBeVisible();
  });

  test('resumes at the same step, with its values, after a restart', async () => {
    const { restartApp } = await renderApp({ account: await api.createUser('creator') });
    await completeProfileStep('resumed');

    await restartApp();
    await screen.findByText('Do you charge GST?');
    await pressButton('Back');

    expect(await screen.findByLabelText('Handle')).toHaveDisplayValue('resumed');
  });

  test('writes no bank details to unencrypted storage', async () => {
    await renderApp({ account: await api.createUser('creator') });
    await completeProfileStep('private_bank');
    await pressButton('Continue');

    await completePayoutStep();
    await screen.findByText('Add your photo');

    const writtenValues = JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls);
    expect(writtenValues).toContain('private_bank');
    expect(writtenValues).not.toMatch(/1234 ?5678/);
  });

  test('uploads the chosen photo to a signed URL', async () => {
    const { email, user } = await api.createCreator();
    const { deviceServices } = await renderApp({ account: { email, user } });

    await pressButton('Choose a photo');

    await waitFor(() =>
      expect(deviceServices.files.uploadFile).toHaveBeenCalledWith({
        url: expect.stringContaining('signature='),
        file: { uri: 'file:///cache/avatar.jpg', mimeType: 'image/jpeg' },
      }),
    );
  });
});

describe('Account', () => {
  test('shows a changed display name', async () => {
    await renderApp({ account: await api.createSeeker(), initialUrl: '/account' });
    await pressButton('Display name');

    await fillField('Display name', 'parkrunner');
    await pressButton('Save');

    expect(await screen.findByText('parkrunner')).toBeVisible();
  });

  test('asks for confirmation before discarding an edited display name', async () => {
    await renderApp({ account: await api.createSeeker(), initialUrl: '/account/display-name' });
    await fillField('Display name', 'parkrunner');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('removes a card after confirmation', async () => {
    const seeker = await api.createSeeker();
    await renderApp({ account: seeker, initialUrl: '/account/cards' });

    await pressButton('Remove Visa ending in 4242');
    await pressButton('Remove card');

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
    expect(await api.callRoute(seeker, 'GET /v1/payment-methods')).toMatchObject({ items: [] });
  });

  test('deletes the account after confirmation', async () => {
    const seeker = await api.createSeeker();
    await renderApp({ account: seeker, initialUrl: '/account/delete' });

    await pressButton('Delete my account');
    await pressButton('Delete forever');

    await screen.findByLabelText('Email address');
    await expect(api.callRoute(seeker, 'GET /v1/me')).rejects.toThrow('status=401');
  });
});
