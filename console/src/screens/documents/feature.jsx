import { FileText } from 'lucide-react';
import { DocumentPage } from './DocumentPage.jsx';
import { Documents } from './Documents.jsx';
import { Publish } from './Publish.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 20,
  nav: { label: 'Documents', path: '/documents', icon: FileText },
  routes: [
    { path: 'documents', element: <Documents /> },
    { path: 'documents/publish', element: <Publish /> },
    { path: 'documents/:documentId', element: <DocumentPage /> },
  ],
};
