import { baseApi, createQueryFn } from '@/shared/store';

import { exportGpx, importGpx, type DefaultNames, type GpxImportResult } from './gpx-files';

export const { useImportGpxMutation, useExportGpxMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The result is null when the user cancels the picker. */
    importGpx: build.mutation<GpxImportResult | null, DefaultNames>({
      queryFn: createQueryFn(async (dependencies, defaultNames) => {
        // Phones report no consistent MIME type for GPX, so the picker offers every file.
        const document = await dependencies.services.documentPicker.pickDocument();
        return document ? importGpx(dependencies, document, defaultNames) : null;
      }),
      invalidatesTags: (result) => (result && 'counts' in result ? ['Poi', 'Track', 'Note'] : [])
    }),
    exportGpx: build.mutation<boolean, string>({ queryFn: createQueryFn(exportGpx) })
  })
});
