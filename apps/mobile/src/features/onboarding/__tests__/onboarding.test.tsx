import { HearthrollError } from '@hearthroll/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEVICE, fakeClient } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { ChoosePasswordScreen } from '../ChoosePasswordScreen';
import { ConnectScreen } from '../ConnectScreen';
import { PairingCodeScreen } from '../PairingCodeScreen';
import { RecoveryCodeScreen } from '../RecoveryCodeScreen';
import { WelcomeScreen } from '../WelcomeScreen';

const field = (label: string) => screen.getByLabelText(label);
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(field(label), text));
const refusal = (code, params?) => new HearthrollError(code, 'For the command line', params);

function expectFieldError(label: string, message: string | RegExp) {
  expect(field(label)).toHaveProp('aria-invalid', true);
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
}

describe('Welcome', () => {
  test('leads to Connect', async () => {
    const { currentRoute } = await renderScreen(WelcomeScreen);
    expect(screen.queryByText('This phone was signed out')).toBeNull();
    await press('Connect to an existing device');
    expect(currentRoute().name).toBe('Connect');
  });

  test('says why the phone was signed out', async () => {
    const client = fakeClient({ step: 'signedOut', reason: 'PHONE_KEY_INVALID' });
    await renderScreen(WelcomeScreen, { client });
    expect(screen.getByText(/no longer recognises this phone/)).toBeOnTheScreen();
  });
});

test("a mistyped code is explained in the app's words, never in its schema's", async () => {
  await renderScreen(PairingCodeScreen);
  await type('Pairing code', '7K2M');
  await press('Continue');
  expectFieldError('Pairing code', 'A pairing code has 16 letters and digits.');
});

describe('Connect', () => {
  async function reachSignIn() {
    const rendered = await renderScreen(ConnectScreen);
    await type('Device address', '192.168.1.20');
    await press('Continue');
    await type('Username', ' Maya ');
    await type('Password', ' two words ');
    return rendered;
  }

  test('explains an address that is missing or does not answer, and keeps it', async () => {
    const { client } = await renderScreen(ConnectScreen);
    await press('Continue');
    expectFieldError('Device address', 'Enter the device’s address.');
    expect(client.findDevice).not.toHaveBeenCalled();

    client.findDevice.mockRejectedValue(refusal('DEVICE_UNREACHABLE'));
    await type('Device address', '192.168.1.21');
    await press('Continue');
    expectFieldError('Device address', 'Device unreachable');
    expect(screen.getByText(/the device is switched on/)).toBeOnTheScreen();
    expect(field('Device address')).toHaveDisplayValue('192.168.1.21');
  });

  test('names the device, tidies the username and leaves the password as typed', async () => {
    const { client } = await reachSignIn();
    expect(screen.getByText('Living room')).toBeOnTheScreen();
    await press('Sign in');
    expect(client.signIn).toHaveBeenCalledWith(DEVICE, 'maya', ' two words ', expect.anything());
  });

  test('goes back to the address to use another device', async () => {
    await reachSignIn();
    await press('Use another device');
    expect(field('Device address')).toHaveDisplayValue('192.168.1.20:8443');
  });

  test('sends nothing while a field is wrong', async () => {
    const { client } = await reachSignIn();
    await type('Username', 'maya@example.com');
    await type('Password', '');
    await press('Sign in');
    expectFieldError('Username', /letters a–z and digits/);
    expectFieldError('Password', 'Enter your password.');
    expect(client.signIn).not.toHaveBeenCalled();
  });

  test('shows a wrong password at its field, and a timeout for the whole form', async () => {
    const { client } = await reachSignIn();
    client.signIn.mockRejectedValueOnce(refusal('WRONG_PASSWORD'));
    await press('Sign in');
    expectFieldError('Password', /Wrong username or password/);

    client.signIn.mockRejectedValueOnce(refusal('SIGN_IN_TIMEOUT'));
    await press('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(field('Password')).toHaveProp('aria-invalid', false);

    await press('Sign in');
    expect(client.signIn).toHaveBeenCalledTimes(3);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each(['Cancel', 'Back'])('shows progress, signs in once, and stops on %s', async (exit) => {
    const { client } = await reachSignIn();
    client.signIn.mockImplementation(() => new Promise(() => {}));
    await press('Sign in');
    await act(async () => client.signIn.mock.lastCall[3].onProgress('unlocking'));
    expect(screen.getByText('Unlocking your library…')).toBeOnTheScreen();

    await act(async () => fireEvent(field('Password'), 'submitEditing'));
    expect(client.signIn).toHaveBeenCalledTimes(1);
    await press(exit);
    expect(client.signOut).toHaveBeenCalledTimes(1);
  });

  test('shows the password only when asked to', async () => {
    await reachSignIn();
    expect(field('Password')).toHaveProp('secureTextEntry', true);
    await press('Show what I typed');
    expect(field('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Choose password', () => {
  const show = () => renderScreen(() => <ChoosePasswordScreen device={DEVICE} username="maya" />);

  async function save(password: string, repeated = password) {
    await type('New password', password);
    await type('Type it again', repeated);
    await press('Save password');
  }

  test('refuses one that is short, long or mistyped without asking the device', async () => {
    const { client } = await show();
    await save('short');
    expectFieldError('New password', 'That is shorter than 10 characters.');
    await save('x'.repeat(201));
    expectFieldError('New password', 'That is longer than 200 characters.');
    await save('otter lantern quilt', 'otter lantern guilt');
    expectFieldError('Type it again', 'The two passwords are not the same.');
    expect(client.choosePassword).not.toHaveBeenCalled();
  });

  test('takes an accent as the same however the keyboard spelled it', async () => {
    const { client } = await show();
    await save('cafe\u0301 lantern quilt', 'caf\u00e9 lantern quilt');
    expect(client.choosePassword).toHaveBeenCalledWith('caf\u00e9 lantern quilt');
  });

  test.each([
    [{}, /too easy to guess/],
    [{ reason: 'reused' }, /not the one that you were given/],
  ])('explains a weak password with %j', async (params, message) => {
    const { client } = await show();
    client.choosePassword.mockRejectedValue(refusal('WEAK_PASSWORD', params));
    await save('password1234');
    expectFieldError('New password', message);
  });
});

describe('Recovery code', () => {
  const CODE = '7K2M-9QXD-4TNB-W8R3-H5ZC-1FJG-6VPA-0YES';
  const show = () => renderScreen(() => <RecoveryCodeScreen recoveryCode={CODE} />);

  test('is spelled out for a screen reader, and copied whole', async () => {
    const { platform } = await show();
    expect(screen.getByLabelText('Group 8: 0 Y E S')).toBeOnTheScreen();
    await press('Copy code');
    expect(platform.sharing.copyText).toHaveBeenCalledWith(CODE);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('must be marked as saved, and stays on screen if the device cannot be told', async () => {
    const { client } = await show();
    await press('Open my library');
    expect(client.confirmRecoveryCode).not.toHaveBeenCalled();

    client.confirmRecoveryCode.mockRejectedValue(refusal('DEVICE_UNREACHABLE'));
    await press('I have saved my recovery code', 'checkbox');
    await press('Open my library');
    expect(screen.getByText('Device unreachable')).toBeOnTheScreen();
    expect(screen.getByText('7K2M')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open my library' })).toBeEnabled();
  });
});
