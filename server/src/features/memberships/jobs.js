import { composeMail } from '../../mail/compose.js';
import { translator } from '../../mail/translate.js';
import { findInvitationToMail } from './queries.js';

/**
 * The mail holds no secret, since it may lie unread for weeks.
 * @type {import('../../adapters/jobs.js').Job<{ membershipId: string, inviterId?: string }>}
 */
export const sendInvitationMail = {
  name: 'invitation-mail',
  async run({ db, config, mailer }, { membershipId, inviterId }) {
    const invitation = await db.system((tx) => findInvitationToMail(tx, membershipId, inviterId));
    if (!invitation) return;
    const { email, name, role, language, company, host } = invitation;
    const t = translator(language);
    await mailer.send(
      email,
      composeMail(t('invitation.subject', { company }), [
        t('invitation.greeting', { name }),
        t(`invitation.${role}`, { inviter: host ? t('invitation.inviter', { host, company }) : company }),
        t('invitation.how', { email }),
        {
          label: t('invitation.button'),
          url: `${config.publicUrl}${role === 'host' ? '/console/' : '/app/'}`,
        },
      ]),
    );
  },
};
