/**
 * A FlashList `CellRendererComponent` for browsers. A phone's screen reader goes by where rows are drawn, so
 * there the list's own cell will do.
 * @type {import('@shopify/flash-list').FlashListProps<unknown>['CellRendererComponent']}
 */
export const OrderedCell = undefined;
