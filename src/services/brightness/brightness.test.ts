import { NativeModules, Platform } from 'react-native';
import { phone } from '../../../tests/jest/phone';
import { brightness } from '.';

afterEach(() => jest.restoreAllMocks());

test('open, background, return and leave give 1.0, 0.3, 1.0 and 0.3', async () => {
  const levels = [];
  for (const step of ['maximise', 'restore', 'maximise', 'restore']) {
    await brightness[step]();
    levels.push(phone.brightness);
  }
  expect(levels).toEqual([1, 0.3, 1, 0.3]);
});

test('maximising twice does not make the maximum the usual level', async () => {
  await Promise.all([brightness.maximise(), brightness.maximise(), brightness.restore()]);
  expect(phone.brightness).toBe(0.3);
});

test('restoring an untouched screen leaves it alone', async () => {
  phone.brightness = 0.7;
  await brightness.restore();
  expect(phone.brightness).toBe(0.7);
});

test('quick alternation ends at the usual level on a phone that applies levels late', async () => {
  await brightness.maximise();
  const requested = jest.spyOn(NativeModules.RNDeviceBrightness, 'setBrightnessLevel');
  requested.mockImplementation(() => {});
  await Promise.all([brightness.restore(), brightness.maximise(), brightness.restore()]);
  expect(requested.mock.calls.flat()).toEqual([0.3, 1, 0.3]);
});

test('the level that the holder chose since the last time is the one restored', async () => {
  const followsTheSystem = -1;
  const chosen = Platform.select({ android: followsTheSystem, ios: 0.6 });
  await brightness.maximise();
  await brightness.restore();
  phone.brightness = chosen;
  await brightness.maximise();
  await brightness.restore();
  expect(phone.brightness).toBe(chosen);
});

test('a failed call does not block the next', async () => {
  jest
    .spyOn(NativeModules.RNDeviceBrightness, 'getBrightnessLevel')
    .mockRejectedValueOnce(new Error('No activity'));
  await expect(brightness.maximise()).rejects.toThrow('No activity');
  await brightness.maximise();
  expect(phone.brightness).toBe(1);
  await brightness.restore();
});
