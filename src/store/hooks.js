import { useDispatch, useSelector } from 'react-redux';

/** @import { UseDispatch, UseSelector } from 'react-redux' */
/** @import { Dispatch, RootState } from './types' */

export const useAppDispatch = /** @type {UseDispatch<Dispatch>} */ (useDispatch);
export const useAppSelector = /** @type {UseSelector<RootState>} */ (useSelector);
