import type {FilePickerService, PickResult} from '@core/device/FilePickerService';

export interface FakeFilePicker extends FilePickerService {
  /** Returned by all three pickers. */
  result: PickResult;
}

export function createFakeFilePicker(): FakeFilePicker {
  const fake: FakeFilePicker = {
    result: {status: 'cancelled'},
    takePhoto: async () => fake.result,
    pickPhotos: async () => fake.result,
    pickDocuments: async () => fake.result,
  };
  return fake;
}
