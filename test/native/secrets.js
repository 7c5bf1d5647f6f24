export const SECRETS = [
  'Lot 4 failed the cadmium test',
  'guest@example.com',
  'sEcReT-t0ken-9f8e7d6c5b4a',
  '31.230416',
  '121.473701',
  'docs.example.com',
];

export const BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';

/** Errors that carry every secret in every place an error can. */
export function plantedErrors() {
  const [text, email, token, latitude, longitude, host] = SECRETS;
  const all = SECRETS.join(' ');
  const url = `https://${host}/sign-in?email=${email}#token=${token}`;
  const request = Object.assign(
    new TypeError(`${all}\n    at ${token} (${token}.js:1:1)`, { cause: new Error(all) }),
    {
      code: 'not_found',
      config: { url, data: text, headers: { Authorization: `Bearer ${token}` } },
    },
  );
  const framed = new Error('failed');
  framed.stack = [
    `Error: ${all}`,
    `    at send (https://${host}/app/index.js?email=${email}#token=${token}:10:20)`,
    `    at ${url}:3:4`,
    `${email}:${latitude}:1:2`,
  ].join('\n');
  return [
    request,
    framed,
    Object.assign(new Error(), { name: email, code: token }),
    all,
    { latitude, longitude },
  ];
}

/** @returns {string[]} */
export const secretsIn = (value) => SECRETS.filter((secret) => JSON.stringify(value).includes(secret));
