/**
 * pdf.js is served from the app's own origin beside the bundle, and fetched when the first document opens.
 * Its viewer draws only the pages in sight. It is given no scripting manager, so a PDF's scripts never run.
 */
import { MAX_ZOOM, MIN_ZOOM } from './zoom';

const HOME = `${process.env.EXPO_BASE_URL}/pdfjs/`;
const REDRAW_AFTER_PINCH_MS = 300;

/** @returns {Promise<unknown>} */
function loadStyles() {
  const link = Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: `${HOME}pdf_viewer.css`,
  });
  document.head.prepend(link);
  return new Promise((onload, onerror) => Object.assign(link, { onload, onerror }));
}

async function load() {
  /** @type {[typeof import('pdfjs-dist'), unknown]} */
  const [core] = await Promise.all([import(/* @metro-ignore */ `${HOME}pdf.min.mjs`), loadStyles()]);
  core.GlobalWorkerOptions.workerSrc = `${HOME}pdf.worker.min.mjs`;
  // The viewer finds the core through a global, so it must load second.
  /** @type {typeof import('pdfjs-dist/web/pdf_viewer.mjs')} */
  const web = await import(/* @metro-ignore */ `${HOME}pdf_viewer.mjs`);
  // One worker serves every document, since starting it costs more than opening most files.
  return { core, web, worker: new core.PDFWorker() };
}

/** @type {ReturnType<typeof load> | undefined} */
let library;

/**
 * Shows a PDF in `container`, whose first child takes the pages, until `signal` aborts.
 * @param {HTMLDivElement} container
 * @param {Pick<import('./PdfView').PdfViewProps, 'uri' | 'onPage' | 'onZoom'> & { signal: AbortSignal }} options
 * @returns {Promise<import('./PdfView').PdfHandle | undefined>}
 */
export async function showPdf(container, { uri, onPage, onZoom, signal }) {
  library ??= load().catch((error) => {
    library = undefined;
    throw error;
  });
  const { core, web, worker } = await library;
  if (signal.aborted) return;

  const eventBus = new web.EventBus();
  const linkService = new web.PDFLinkService({ eventBus, externalLinkTarget: web.LinkTarget.BLANK });
  const viewer = new web.PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    // Forms are drawn as they were issued, and cannot be typed over.
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
    imageResourcesPath: `${HOME}images/`,
    ...{ abortSignal: signal },
  });
  linkService.setViewer(viewer);

  let zoom = 1;
  let fitScale = 1;
  const fit = () => {
    if (!viewer.pagesCount || container.clientWidth === 0) return;
    viewer.currentScaleValue = 'auto';
    fitScale = viewer.currentScale;
    if (zoom !== 1) viewer.currentScale = fitScale * zoom;
  };
  /** @param {number} wanted @param {{ origin?: number[], drawingDelay?: number }} [around] */
  const zoomTo = (wanted, around) => {
    zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, wanted));
    viewer.updateScale({ scaleFactor: (fitScale * zoom) / viewer.currentScale, ...around });
    onZoom(zoom);
  };
  const reportPage = () => onPage(viewer.currentPageNumber, viewer.pagesCount);
  eventBus.on('pagesinit', () => {
    fit();
    container.scrollTop = 0;
    reportPage();
  });
  eventBus.on('pagechanging', reportPage);
  const resizes = new ResizeObserver(fit);
  resizes.observe(container, { box: 'border-box' });
  new core.TouchManager({
    container,
    signal,
    onPinching: (/** @type {number[]} */ origin, /** @type {number} */ before, /** @type {number} */ now) =>
      zoomTo((zoom * now) / before, { origin, drawingDelay: REDRAW_AFTER_PINCH_MS }),
  });

  const task = core.getDocument({
    url: uri,
    worker,
    // Without this the viewer would read every page's size before it is scrolled to.
    disableAutoFetch: true,
    cMapUrl: `${HOME}cmaps/`,
    iccUrl: `${HOME}iccs/`,
    standardFontDataUrl: `${HOME}standard_fonts/`,
    wasmUrl: `${HOME}wasm/`,
    verbosity: core.VerbosityLevel.ERRORS,
  });
  signal.addEventListener('abort', () => {
    resizes.disconnect();
    // Null is how the viewer lets go of a document, though its types leave that out.
    viewer.setDocument(/** @type {never} */ (null));
    void task.destroy();
  });
  const pdf = await task.promise;
  if (signal.aborted) return;
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  await viewer.firstPagePromise;
  return { zoomTo };
}
