import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The library reads its native module on import.
NativeModules.RNLiveAudioStream = nativeModule;
const {createMicrophone} = require('../microphone');

async function startMicrophone() {
  const microphone = createMicrophone();
  const onChunk = jest.fn();
  await microphone.startCapture(onChunk);
  return {microphone, onChunk};
}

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
