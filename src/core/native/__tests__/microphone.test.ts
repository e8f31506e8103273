import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  init: jest.fn(),
  start: jest.fn().mockResolvedValue(null),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The library reads its native module on import.
NativeModules.RNLiveAudioStream = nativeModule;
const {CAPTURE_IDLE_TIMEOUT_MS, createMicrophone} = require('../microphone');

async function startMicrophone() {
  const microphone = createMicrophone();
  const onChunk = jest.fn();
  await microphone.startCapture(onChunk);
  return {microphone, onChunk};
}

beforeEach(() => nativeModule.start.mockClear());

test('capture is 16 kHz mono 16-bit', async () => {
  await startMicrophone();

  expect(nativeModule.init).toHaveBeenLastCalledWith(
    expect.objectContaining({sampleRate: 16_000, channels: 1, bitsPerSample: 16}),
  );
});

test('captured chunks reach the listener', async () => {
  const {onChunk} = await startMicrophone();

  DeviceEventEmitter.emit('data', 'AAAA');

  expect(onChunk).toHaveBeenCalledWith('AAAA');
});

test('a chunk that arrives after stopping is dropped', async () => {
  const {microphone, onChunk} = await startMicrophone();
  await microphone.stopCapture();

  DeviceEventEmitter.emit('data', 'AAAA');

  expect(onChunk).not.toHaveBeenCalled();
});

test('a microphone that cannot be opened rejects', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('AVAudioSession activation failed'));

  await expect(startMicrophone()).rejects.toThrow('activation failed');
});

test('an interrupted capture is restarted', async () => {
  await startMicrophone();
  DeviceEventEmitter.emit('data', 'AAAA');

  jest.advanceTimersByTime(CAPTURE_IDLE_TIMEOUT_MS);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test('a stopped capture is not restarted', async () => {
  const {microphone} = await startMicrophone();
  DeviceEventEmitter.emit('data', 'AAAA');
  await microphone.stopCapture();

  jest.advanceTimersByTime(CAPTURE_IDLE_TIMEOUT_MS);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});
