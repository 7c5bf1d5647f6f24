import { Button } from '@mantine/core';
import { FileText } from 'lucide-react';
import { useEffect, useState } from 'react';
import { Dialog } from './Dialog.jsx';
import { Empty } from './States.jsx';

/** A PDF in the browser's own viewer. @param {{ title: string, source: string | File, onClose: () => void }} props */
export function PdfPreview({ title, source, onClose }) {
  const [localUrl, setLocalUrl] = useState(/** @type {string | undefined} */ (undefined));
  useEffect(() => {
    if (typeof source === 'string') return;
    // The type is forced, so that a web page dropped by mistake is never run as one.
    const url = URL.createObjectURL(new Blob([source], { type: 'application/pdf' }));
    setLocalUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [source]);
  const url = typeof source === 'string' ? source : localUrl;

  return (
    <Dialog title={title} size={1000} onClose={onClose}>
      {navigator.pdfViewerEnabled ? (
        url && (
          <iframe
            title={`Preview of ${title}`}
            src={`${url}#navpanes=0&view=FitH`}
            style={{
              display: 'block',
              width: '100%',
              height: 'calc(90dvh - 6rem)',
              border: '1px solid var(--rule)',
            }}
          />
        )
      ) : (
        <Empty
          icon={FileText}
          title="This browser shows no PDFs"
          action={
            <Button component="a" href={url} download={`${title}.pdf`}>
              Download
            </Button>
          }
        >
          Download the file to open it in another app.
        </Empty>
      )}
    </Dialog>
  );
}
