import { composeMail } from '../../mail/compose.js';
import { translator } from '../../mail/translate.js';
import { findReminderToMail } from './recipient-queries.js';

/** @type {import('../../adapters/jobs.js').Job<{ documentId: string, membershipId: string }>} */
export const sendReminderMail = {
  name: 'reminder-mail',
  async run({ db, config, mailer }, { documentId, membershipId }) {
    const reminder = await db.system((tx) => findReminderToMail(tx, documentId, membershipId));
    if (!reminder) return;
    const { email, name, language, company, title, version } = reminder;
    const t = translator(language);
    await mailer.send(
      email,
      composeMail(t('unopened.subject', { company }), [
        t('invitation.greeting', { name }),
        t(version > 1 ? 'unopened.correction' : 'unopened.document', { company, title, version }),
        t('invitation.how', { email }),
        { label: t('invitation.button'), url: `${config.publicUrl}/app/` },
      ]),
    );
  },
};
