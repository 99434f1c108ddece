import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { phone, showToCamera } from '../../../tests/jest/phone';
import { CodeScanner, PhotoCamera, useCameraAccess, type PhotoCameraHandle } from '.';

describe('camera access', () => {
  test.each([
    ['granted', {}],
    ['denied', { allowsCamera: false }],
    ['denied', { cameraPermission: 'denied' }],
    ['no_device', { hasCamera: false }],
  ])('is %s on a phone with %j', async (access, hardware) => {
    Object.assign(phone, hardware);
    const { result } = renderHook(useCameraAccess);
    expect(result.current).toBe('asking');
    await waitFor(() => expect(result.current).toBe(access));
  });

  test("allowed in the phone's Settings is noticed on return", async () => {
    phone.cameraPermission = 'denied';
    const { result } = renderHook(useCameraAccess);
    await waitFor(() => expect(result.current).toBe('denied'));

    phone.cameraPermission = 'authorized';
    const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => onAppState('active'));
    expect(result.current).toBe('granted');
  });
});

describe('the scanner', () => {
  const onCode = jest.fn();
  const scanner = (active) => <CodeScanner active={active} onCode={onCode} />;
  beforeEach(() => onCode.mockClear());

  test('reports a code once, however many frames hold it', () => {
    render(scanner(true));
    for (let frame = 0; frame < 10; frame++) showToCamera('1234567897');
    showToCamera('member:12345678');
    showToCamera('1234567897');
    expect(onCode.mock.calls.flat()).toEqual(['1234567897', 'member:12345678']);
  });

  test('reports the same code again after a pause', () => {
    const { rerender } = render(scanner(true));
    showToCamera('1234567897');
    rerender(scanner(false));
    showToCamera('seen while paused');
    rerender(scanner(true));
    showToCamera('1234567897');
    expect(onCode.mock.calls.flat()).toEqual(['1234567897', '1234567897']);
  });

  test('skips results without text, and trims the rest', () => {
    render(scanner(true));
    showToCamera();
    showToCamera(undefined, ' ', ' 1234567897\r\n');
    expect(onCode.mock.calls.flat()).toEqual(['1234567897']);
  });

  test('draws an empty frame on a phone without a camera', () => {
    phone.hasCamera = false;
    render(scanner(true));
    expect(phone.cameraOutputs.size).toBe(0);
  });
});

test('a photo is a JPEG file, described as FormData needs it', async () => {
  const camera = createRef<PhotoCameraHandle>();
  render(<PhotoCamera active ref={camera} />);
  const uri = 'file:///cache/photo.jpeg';
  expect(await camera.current.capture()).toEqual({
    uri,
    file: { uri, type: 'image/jpeg', name: 'photo.jpg' },
  });
});
