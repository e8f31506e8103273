import type {CryptoService} from '@core/device/CryptoService';

export const crypto: CryptoService = {
  createUuid: () => window.crypto.randomUUID(),
  async computeSha256Hex(text) {
    const digest = await window.crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
};
