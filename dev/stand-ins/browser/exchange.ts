import type { HttpHeaders, Resource } from '@hearthroll/client';
import { FORWARD_PREFIX } from '../../preview/protocol';

/** A tunnel's URL goes through the forwarder too, since a page may not call another site. */
export function throughPreview(url: string): string {
  if (!url.startsWith('https:')) return url;
  const { hostname, port, pathname, search } = new URL(url);
  return `${location.origin}${FORWARD_PREFIX}/${hostname}/${port || 443}/tunnel${pathname}${search}`;
}

interface Exchange extends Resource {
  method: string;
  body?: Blob;
  signal?: AbortSignal;
  watch(request: XMLHttpRequest): void;
}

/** XMLHttpRequest, because `fetch` tells no progress. */
export function exchange(options: Exchange): Promise<XMLHttpRequest> {
  const { method, url, headers, body, signal } = options;
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    signal?.addEventListener('abort', abort);
    request.onloadend = () => {
      signal?.removeEventListener('abort', abort);
      if (request.status) resolve(request);
      else reject(new Error('There was no answer.'));
    };
    options.watch(request);
    request.open(method, throughPreview(url));
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body);
  });
}

export function headersOf(request: XMLHttpRequest): HttpHeaders {
  const lines = request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm);
  return Object.fromEntries([...lines].map(([, name = '', value = '']) => [name, value]));
}
