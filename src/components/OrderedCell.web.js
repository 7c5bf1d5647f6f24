import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** @param {Element} cell */
const indexOf = (cell) => Number(cell.getAttribute('data-row'));

/** Sorts around the cell that has the focus, since moving an element blurs it. @param {Element} list */
function sortCells(list) {
  const cells = [...list.querySelectorAll(':scope > [data-row]')].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  for (let at = fixed - 1; at >= 0; at--) {
    if (cells[at].nextSibling !== cells[at + 1]) cells[at + 1].before(cells[at]);
  }
  for (let at = fixed + 1; at < cells.length; at++) {
    if (cells[at].previousSibling !== cells[at - 1]) cells[at - 1].after(cells[at]);
  }
}

/** The size of a cell that has never been in sight. */
const GUESSED_SIZE = { clientWidth: 400, clientHeight: 100 };

/**
 * What FlashList measures in place of the cell. On a screen behind another a browser gives every cell no
 * height, and the list would draw all its rows to fill the space, so a hidden cell keeps the size it had.
 * @param {import('react').RefObject<HTMLDivElement | null>} content
 */
function sizeOf(content) {
  let last = GUESSED_SIZE;
  function measure() {
    const cell = content.current?.parentElement;
    if (cell?.clientWidth) last = { clientWidth: cell.clientWidth, clientHeight: cell.clientHeight };
    return last;
  }
  return {
    get clientWidth() {
      return measure().clientWidth;
    },
    get clientHeight() {
      return measure().clientHeight;
    },
  };
}

/**
 * FlashList reuses its cells in any order, but a browser's Tab key and screen reader follow the markup.
 * @param {import('react-native').ViewProps & { index: number, ref?: import('react').Ref<object> }} props
 */
export function OrderedCell({ index, children, ref, ...cell }) {
  const content = useRef(/** @type {HTMLDivElement | null} */ (null));
  useImperativeHandle(ref, () => sizeOf(content), []);
  useLayoutEffect(() => {
    const list = content.current?.parentElement?.parentElement;
    if (list) sortCells(list);
  }, [index]);
  return (
    <View {...cell} {...{ dataSet: { row: index } }}>
      <div ref={content} style={UNBOXED}>
        {children}
      </div>
    </View>
  );
}

const UNBOXED = { display: 'contents' };
