import type {TransferOptions} from '@core/device/FileStore';

interface HttpRequest extends TransferOptions {
  url: string;
  headers?: Record<string, string>;
  /** Makes the request a POST, whose progress is that of the upload. */
  body?: FormData;
}

interface HttpResponse {
  httpStatus: number;
  body: Blob;
}

/** Uses XMLHttpRequest, as fetch reports no upload progress. Rejects on abort or network error. */
export function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const {url, headers = {}, body, signal, onProgress} = request;

  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open(body ? 'POST' : 'GET', url);
    xhr.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    const progressTarget: XMLHttpRequestEventTarget = body ? xhr.upload : xhr;
    progressTarget.addEventListener('progress', event => {
      if (event.lengthComputable) {
        onProgress?.(event.loaded / event.total);
      }
    });
    xhr.addEventListener('load', () => resolve({httpStatus: xhr.status, body: xhr.response}));
    xhr.addEventListener('error', reject);
    xhr.addEventListener('abort', reject);
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}
