import { useLocation } from 'react-router';

/** The `token` after the address's #, a part that browsers never send to a server. */
export const useLinkToken = () => new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
