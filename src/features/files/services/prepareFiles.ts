import moment from 'moment';

import type {FileKind} from '@core/api/generated';
import type {PickedFile} from '@core/device/FilePickerService';
import type {PhotoService} from '@core/device/PhotoService';

import {guessFileKind} from './fileKinds';
import {FILE_COUNT_REFUSAL, findRefusal, isImage, resolveMime} from './fileRules';

/** The camera and some photo pickers name a file with a UUID. */
const GENERATED_STEM = /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=\.)/i;

/** A picked file that is within the limits. Its `uri` is still temporary. */
export interface PreparedFile extends PickedFile {
  kind: FileKind;
}

export interface RefusedFile {
  name: string;
  reason: string;
}

async function preparePhoto(photo: PickedFile, photos: PhotoService): Promise<PickedFile> {
  const name = photo.name.replace(GENERATED_STEM, moment().format('[Photo] MMM D h.mm.ss A'));
  return photos.shrinkPhoto({...photo, name});
}

/** Shrinks the photos, one at a time to limit memory use, and then applies the limits. */
export async function prepareFiles(
  pickedFiles: PickedFile[],
  maxCount: number,
  photos: PhotoService,
) {
  const files: PreparedFile[] = [];
  const refusedFiles: RefusedFile[] = [];

  for (const pickedFile of pickedFiles) {
    if (files.length === maxCount) {
      refusedFiles.push({name: pickedFile.name, reason: FILE_COUNT_REFUSAL});
      continue;
    }
    const typedFile = {...pickedFile, mime: resolveMime(pickedFile)};
    const file = isImage(typedFile.mime) ? await preparePhoto(typedFile, photos) : typedFile;
    const reason = findRefusal(file);
    if (reason) {
      refusedFiles.push({name: file.name, reason});
    } else {
      files.push({...file, kind: guessFileKind(file.name)});
    }
  }
  return {files, refusedFiles};
}
