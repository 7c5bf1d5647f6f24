import { Tag } from '../../components/Tag.jsx';

const STATES = /** @type {const} */ ({
  invited: { tone: 'neutral', label: 'Invited' },
  active: { tone: 'success', label: 'Joined' },
  revoked: { tone: 'danger', label: 'Revoked' },
});

/** @param {{ status: keyof typeof STATES }} props */
export const MembershipTag = ({ status }) => <Tag tone={STATES[status].tone}>{STATES[status].label}</Tag>;
