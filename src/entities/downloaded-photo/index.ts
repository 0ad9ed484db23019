export {
  useDeleteDownloadsMutation,
  useListDownloadedKeysQuery,
  useMeasureDownloadsQuery
} from './api/downloaded-photo-api';
export * from './model';
