import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { showPdf } from './pdfjs.web';

/** @param {import('./PdfView').PdfViewProps} props */
export function PdfView({ uri, label, ref, onPage, onZoom, onError }) {
  const container = useRef(/** @type {HTMLDivElement | null} */ (null));
  const shown = useRef(/** @type {import('./PdfView').PdfHandle | undefined} */ (undefined));
  const pageChanged = useEffectEvent(onPage);
  const zoomChanged = useEffectEvent(onZoom);
  const failed = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({ zoomTo: (zoom) => shown.current?.zoomTo(zoom) }));
  useEffect(() => {
    if (!container.current) return;
    const closing = new AbortController();
    const { signal } = closing;
    showPdf(container.current, { uri, signal, onPage: pageChanged, onZoom: zoomChanged }).then(
      (handle) => (shown.current = handle),
      (error) => signal.aborted || failed(error),
    );
    return () => closing.abort();
  }, [uri]);

  return (
    <View style={styles.frame}>
      <div ref={container} className="pdf-pages" role="document" aria-label={label} tabIndex={0}>
        <div className="pdfViewer" />
      </div>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
