import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { request as forward } from 'node:http';
import { createServer } from 'node:https';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '@hearthroll/dev/loopback';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export async function makeCertificate() {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const cert = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Tunnel',
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [
      new SubjectAlternativeNameExtension([
        { type: 'ip', value: LOOPBACK },
        { type: 'dns', value: 'localhost' },
      ]),
    ],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { key, cert: cert.toString('pem') };
}

/** Ends TLS and forwards to a loopback port, noting the headers of all that it is sent. */
export async function startTunnelProxy(certificate, port) {
  const proxy = { seen: [], redirectTo: null };
  const server = createServer(certificate, (request, response) => {
    const { method, url: path, headers } = request;
    proxy.seen.push(headers);
    if (proxy.redirectTo)
      return response.writeHead(307, { location: proxy.redirectTo + path }).end();
    const onward = forward(
      { host: LOOPBACK, port, method, path, headers, agent: false },
      (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => response.headersSent || response.writeHead(502).end()));
  });
  server.on('upgrade', ({ url, headers }, socket) => {
    proxy.seen.push(headers);
    const onward = connect(port, LOOPBACK);
    const lines = Object.entries(headers).map((field) => field.join(': '));
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    pipeline(socket, onward, socket, noop);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const address = { host: LOOPBACK, port: server.address().port };
  return Object.assign(proxy, { address, url: `https://${LOOPBACK}:${address.port}` });
}
