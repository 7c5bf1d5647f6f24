import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { tempFolder } from './settings.js';

const ERRORS = {
  400: ['INVALID_ARGUMENT', 'INVALID_ARGUMENT'],
  404: ['NOT_FOUND', 'UNREGISTERED'],
  429: ['RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  503: ['UNAVAILABLE', 'UNAVAILABLE'],
};

/** A loopback server that answers as FCM HTTP v1 documents. `env` points a server at it, with a throwaway key. */
export async function startFcm() {
  const requests = [];
  const failures = new Map();

  const http = createServer(async (request, response) => {
    const { message } = await json(request);
    requests.push({ path: request.url, authorization: request.headers.authorization, message });
    const isValid =
      Object.values(message.data).every((value) => typeof value === 'string') &&
      Buffer.byteLength(JSON.stringify(message)) <= 4096;
    const { code, headers, bare } = failures.get(message.token)?.shift() ?? { code: isValid ? 200 : 400 };
    const [status, errorCode] = ERRORS[code] ?? [];
    const details = bare
      ? []
      : [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    response.writeHead(code, { 'content-type': 'application/json', ...headers });
    response.end(
      JSON.stringify(
        status ? { error: { code, message: status, status, details } } : { name: 'projects/test/messages/1' },
      ),
    );
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const path = join(tempFolder(), 'service-account.json');
  writeFileSync(
    path,
    JSON.stringify({
      project_id: 'test',
      client_email: 'push@example.com',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );

  return {
    env: { FCM_CREDENTIALS: path, FCM_URL: `http://127.0.0.1:${http.address().port}` },
    requests,
    /** The messages sent to a token so far, refused ones too. */
    to: (token) => requests.map(({ message }) => message).filter((message) => message.token === token),
    /** Answers a token's next requests with these `{code, headers, bare}`. A bare error has no FCM code. */
    fail: (token, ...answers) => void failures.set(token, answers),
    close: () => (http.closeAllConnections(), http.close()),
  };
}
