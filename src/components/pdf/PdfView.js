import { useImperativeHandle, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import Pdf from 'react-native-pdf';
import { makeStyles, space } from '../theme';
import { MAX_ZOOM, MIN_ZOOM } from './zoom';

/**
 * @typedef {{ zoomTo(zoom: number): void }} PdfHandle
 *
 * @typedef {object} PdfViewProps
 * @property {string} uri A file on the device, never an address on the network.
 * @property {string} label
 * @property {import('react').Ref<PdfHandle>} ref
 * @property {(page: number, pageCount: number) => void} onPage
 * @property {(zoom: number) => void} onZoom After a pinch. 1 fits the page's width.
 * @property {(error: unknown) => void} onError
 */

const FIT_WIDTH = 0;

/** A supplier wrote the link, so it may open a page or a mail, but no other app. @param {string} url */
const openLink = (url) => /^(https?|mailto):/i.test(url) && Linking.openURL(url);

/** @param {PdfViewProps} props */
export function PdfView({ uri, label, ref, onPage, onZoom, onError }) {
  const styles = useStyles();
  const source = useMemo(() => ({ uri }), [uri]);
  const [scale, setScale] = useState(1);
  // Feeding a pinch back into `scale` would fight the fingers. So the prop can be stale, and asking for
  // its value again must still change it.
  useImperativeHandle(ref, () => ({
    zoomTo: (zoom) => setScale((last) => (zoom === last ? zoom + 0.001 : zoom)),
  }));
  return (
    <Pdf
      aria-label={label}
      source={source}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      scale={scale}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      onPageChanged={onPage}
      onScaleChanged={onZoom}
      onPressLink={openLink}
      onError={onError}
      renderActivityIndicator={() => <></>}
      style={styles.pages}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({ pages: { flex: 1, backgroundColor: colors.ground } }));
