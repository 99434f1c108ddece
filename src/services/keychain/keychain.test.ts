import { setGenericPassword } from 'react-native-keychain';
import { phone } from '../../../tests/jest/phone';
import { keychain, openKeychain } from '.';

test('a secret is read back until it is cleared', async () => {
  expect(await keychain.read()).toBeNull();
  await keychain.write('tokens');
  expect(await keychain.read()).toBe('tokens');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('a secret stays on this device, and needs no fingerprint', async () => {
  await keychain.write('tokens');
  const [{ options }] = phone.keychain.values();
  expect(options).toMatchObject({
    accessible: expect.stringMatching(/ThisDeviceOnly$/),
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('keychains with different names do not share a secret', async () => {
  await keychain.write('tokens');
  expect(await openKeychain('other').read()).toBeNull();
});

test('a write that the phone turns down is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(keychain.write('tokens')).rejects.toThrow('did not save');
});
