import { selectActiveMembership } from '../../store/companies/selectors';
import { DocumentsTab } from './DocumentsTab';
import { DocumentScreen } from './DocumentViewer';

/** @type {import('../navigation/feature').Feature} */
export const documents = {
  tab: {
    name: 'Documents',
    path: 'documents',
    title: 'documents.title',
    icon: 'file-text',
    component: DocumentsTab,
    selectBadge: (state) => selectActiveMembership(state)?.unreadDocuments ?? 0,
  },
  screens: [
    { name: 'Document', path: 'documents/:documentId', title: 'documents.one', component: DocumentScreen },
  ],
};
