import {guessFileKind} from '../services/fileKinds';
import {MAX_FILE_BYTES} from '../services/fileRules';
import {prepareFiles} from '../services/prepareFiles';

const PDF = {uri: 'file:///tmp/1', name: 'scan.pdf', mime: 'application/pdf', sizeBytes: 10};
const photos = {shrinkPhoto: async photo => ({...photo, sizeBytes: 1000})};

test.each([
  ['POD_DR-1001.jpg', 'pod'],
  ['signedPOD.pdf', 'pod'],
  ['Proof of Delivery.PDF', 'pod'],
  ['B.O.L. 4471.pdf', 'bol'],
  ['RateConfirmation.pdf', 'rate_con'],
  ['INV20318 with POD.pdf', 'invoice'],
  ['tripod symbol inventory.png', 'other'],
])('%s is guessed as %s', (name, expectedKind) => {
  expect(guessFileKind(name)).toBe(expectedKind);
});

test('a file of exactly 25 MB is accepted', async () => {
  const {files} = await prepareFiles([{...PDF, sizeBytes: MAX_FILE_BYTES}], 10, photos);

  expect(files).toHaveLength(1);
});

test.each([
  [{sizeBytes: MAX_FILE_BYTES + 1}, 'That file is 25.1 MB. The limit is 25 MB.'],
  [{sizeBytes: 0}, 'That file is empty.'],
  [{name: 'rates.csv', mime: 'text/csv'}, 'That file isn’t a PDF, JPEG, PNG or HEIC.'],
])('a file with %j is refused with its cause', async (fields, expectedReason) => {
  const {files, refusedFiles} = await prepareFiles([{...PDF, ...fields}], 10, photos);

  expect(files).toEqual([]);
  expect(refusedFiles[0].reason).toContain(expectedReason);
});

test('the size limit applies to a photo after it is shrunk', async () => {
  const photo = {...PDF, name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 2 * MAX_FILE_BYTES};

  const {files} = await prepareFiles([photo], 10, photos);

  expect(files).toMatchObject([{sizeBytes: 1000}]);
});

test('the extension gives the type when the picker reports none', async () => {
  const photo = {...PDF, name: 'IMG_1.HEIC', mime: 'application/octet-stream'};

  const {files} = await prepareFiles([photo], 10, photos);

  expect(files).toMatchObject([{mime: 'image/heic'}]);
});

test('a photo that the camera named with a UUID gets a readable name', async () => {
  const name = 'rn_image_picker_lib_temp_0b1e6c52-7f3a-4d8e-9c21-5a6b7c8d9e0f.jpg';

  const {files} = await prepareFiles([{...PDF, name, mime: 'image/jpeg'}], 10, photos);

  expect(files[0].name).toMatch(/^Photo \w{3} \d+ [\d.]+ [AP]M\.jpg$/);
});

test('the files past the count limit are refused', async () => {
  const {files, refusedFiles} = await prepareFiles(Array(11).fill(PDF), 10, photos);

  expect(files).toHaveLength(10);
  expect(refusedFiles).toMatchObject([{reason: 'A message can have up to 10 files.'}]);
});
