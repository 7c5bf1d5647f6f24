import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { say } from './chat.js';
import { planVisit } from './visits.js';

/** A company that uses every feature, for tests that must reach all stored data. */
export async function fillScene(world, name = 'Alder Mill') {
  const company = await world.createCompany({ name });
  const guest = await world.addGuest(company, { displayName: 'Zoë "测试" O\'Neill\\' });
  const revoked = await world.invite(company, { organisation: 'Former Retail' });
  const asHost = (method, path, body) => world.asHost(company, method, path, body);
  const asGuest = (method, path, body) => world.call(method, path, { token: guest.token, body });
  const upload = (method, path, form) => world.call(method, path, { token: company.hostToken, form });

  const [report, declaration, withdrawn] = [
    await world.publish(company, [guest, revoked], { lot: 'L-4', validUntil: '2099-01-01' }),
    await world.publish(company, [guest], { type: 'packaging_declaration', title: 'Declaration' }),
    await world.publish(company, [guest], { title: 'Mistake' }),
  ];
  await asGuest('POST', `/documents/${report.id}/read`);
  await asHost('POST', `/host/documents/${declaration.id}/citations`, {
    citedId: report.id,
    citedVersion: 1,
  });
  await upload('POST', `/host/documents/${report.id}/versions`, {
    reason: 'Wrong lot',
    file: await world.makePdf(),
  });
  await asGuest('POST', `/documents/${report.id}/acknowledge`, { version: 2 });
  await asHost('POST', `/host/documents/${declaration.id}/remind`);
  await world.withdraw(company, withdrawn);
  const request = await asGuest('POST', `/companies/${company.id}/requests`, {
    type: 'inspection',
    title: 'Audit',
  });

  const visit = await planVisit(world, company, [guest], {
    documentIds: [report.id],
    bringItems: ['Photo ID'],
  });
  const pass = await asGuest('POST', `/visits/${visit.id}/pass`);
  await asGuest('PATCH', `/passes/${pass.id}`, { state: 'ended' });
  await asHost('POST', `/host/visits/${visit.id}/gate-links`);
  await say(world, guest.token, guest, 'Two lines\nand 😀');
  await say(world, company.hostToken, guest, 'An answer');
  await asHost('POST', `/host/companies/${company.id}/api-keys`, { name: 'Lab system' });
  const logo = readFileSync(new URL('../../../assets/favicon.png', import.meta.url));
  const { logoUrl } = await upload('PUT', `/host/companies/${company.id}/logo`, { file: logo });
  await world.revoke(company, revoked);
  await asGuest('GET', `/companies/${company.id}/documents`);

  const ids = {
    reportId: report.id,
    declarationId: declaration.id,
    withdrawnId: withdrawn.id,
    visitId: visit.id,
    passId: pass.id,
    siteId: visit.siteId,
    requestId: request.id,
  };
  return { company, guest, logoUrl, ...ids };
}

/** What the guest and the host are told about a scene, by path. Files are given as their hash. Cursors are left out. */
export async function observe(
  world,
  { company, guest, logoUrl, reportId, declarationId, withdrawnId, visitId },
) {
  const under = (base, ...rests) => rests.map((rest) => base + rest);
  const paths = [
    [
      guest.token,
      [
        '/me',
        '/companies',
        '/signing-keys',
        logoUrl,
        `/documents/${withdrawnId}`,
        `/documents/${declarationId}/citations`,
        `/threads/${guest.id}/messages`,
      ],
    ],
    [guest.token, under(`/companies/${company.id}/`, 'documents', 'visits', 'requests', 'thread')],
    [guest.token, under(`/documents/${reportId}/`, 'versions', 'file', 'file?version=1')],
    [
      company.hostToken,
      under(
        `/host/companies/${company.id}/`,
        'customers',
        'documents',
        'sites',
        'threads',
        'requests',
        'team',
        'api-keys',
        'audit',
      ),
    ],
    [
      company.hostToken,
      [
        ...under(`/host/documents/${reportId}/`, 'recipients', 'versions'),
        `/host/documents/${withdrawnId}/file`,
        `/host/visits/${visitId}`,
      ],
    ],
  ];
  const seen = {};
  for (const [token, path] of paths.flatMap(([token, list]) => list.map((path) => [token, path]))) {
    const { status, body } = await world.request('GET', path, { token });
    if (status >= 300 && status !== 410) throw new Error(`${path} answered ${status}`);
    const { cursor, ...rest } = Buffer.isBuffer(body)
      ? { sha256: createHash('sha256').update(body).digest('hex') }
      : body;
    seen[path] = rest;
  }
  return seen;
}
