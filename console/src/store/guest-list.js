import { importGuestList, inspectGuestList } from '@shared-compliance/contract/host/imports';
import { GUEST_LIST_MAX_BYTES } from '@shared-compliance/contract/limits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { ApiError, call } from './api.js';
import { useCompany } from './company.js';
import { formatBytes } from './format.js';

/** @import { GuestListOptions } from '@shared-compliance/contract/host/imports' */

/**
 * How a list would be read and what importing it would do. Nobody is invited.
 * @param {File} file The same one for the life of the component.
 * @param {GuestListOptions} options
 */
export function useGuestListPreview(file, options) {
  const { params } = useCompany();
  const fileKey = useId();
  return useQuery({
    queryKey: ['guest list', fileKey, options],
    async queryFn({ signal }) {
      if (file.size > GUEST_LIST_MAX_BYTES)
        throw new ApiError({
          code: 'too_large',
          message: `A list can be at most ${formatBytes(GUEST_LIST_MAX_BYTES)}.`,
        });
      const request = { params, form: options, file, signal };
      const layout = await call(inspectGuestList, request);
      return {
        layout,
        result: layout.problem
          ? null
          : await call(importGuestList, { ...request, query: { dryRun: 'true' } }),
      };
    },
    // Each run uploads the whole file, so only a change of options starts one.
    staleTime: 'static',
    gcTime: 0,
    meta: { topics: [] },
    placeholderData: keepPreviousData,
  });
}
