import { unsubscribe } from '@shared-compliance/contract/notices';
import { pathOf } from '@shared-compliance/contract/route';
import { composeMail } from '../../mail/compose.js';
import { translator } from '../../mail/translate.js';
import { findProfile, selectNews } from './digest-queries.js';
import { KINDS } from './kinds.js';
import { ensureMailPreference } from './queries.js';

/** @import { Digest } from './digest-queries.js' */

/** @param {import('../../db/database.js').Tx} tx @param {Digest} digest */
async function prepare(tx, digest) {
  const profile = await findProfile(tx, digest.membershipId);
  if (!profile?.isLive || profile.isLeaving) return undefined;
  const news = (await selectNews(tx, digest)).filter(({ kind }) => KINDS[kind].page?.[profile.role]);
  if (news.length === 0) return undefined;
  const { enabled, unsubscribeId } = await ensureMailPreference(tx, digest);
  return enabled ? { ...profile, news, unsubscribeId } : undefined;
}

/** Like a push, the mail says what kind of news there is and none of its content. @type {import('../../adapters/jobs.js').Job<Digest>} */
export const sendDigestMail = {
  name: 'digest-mail',
  async run({ config, db, mailer }, digest) {
    const prepared = await db.system((tx) => prepare(tx, digest));
    if (!prepared) return;
    const { role, email, language, company, news, unsubscribeId } = prepared;
    const t = translator(role === 'guest' ? language : 'en');
    const lines = news.map(({ kind, subjectIds }) =>
      t(`notice.${role}.${kind}`, { count: subjectIds.length }),
    );

    const [{ kind, subjectIds }] = news;
    const page = KINDS[kind].page?.[role]?.(subjectIds.length === 1 ? subjectIds[0] : undefined);
    const root = role === 'guest' ? 'app/c' : 'console';
    const optOut = {
      label: t('digest.unsubscribe', { company }),
      url: config.publicUrl + pathOf(unsubscribe, { id: unsubscribeId }),
      quiet: true,
    };
    const subject =
      lines.length === 1
        ? t('digest.subject.one', { company, line: lines[0] })
        : t('digest.subject.many', { company });

    await mailer.send(email, {
      ...composeMail(subject, [
        ...lines,
        { label: t('digest.button'), url: `${config.publicUrl}/${root}/${digest.companyId}/${page}` },
        optOut,
      ]),
      headers: {
        'List-Unsubscribe': `<${optOut.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        'Auto-Submitted': 'auto-generated',
      },
    });
  },
};
