import {CryptoDigestAlgorithm, digestStringAsync, randomUUID} from 'expo-crypto';

import type {CryptoService} from '../device/CryptoService';

export const crypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256Hex: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
