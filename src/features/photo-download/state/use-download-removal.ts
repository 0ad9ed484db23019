import { useDeleteDownloadsMutation } from '@/entities/downloaded-photo';
import { useTranslation } from '@/shared/i18n';
import { useSnackbar } from '@/shared/ui';

/** Without `speciesId`, the returned function removes the downloads of every species. */
export function useDownloadRemoval(speciesId?: string): () => Promise<void> {
  const { t } = useTranslation('downloads');
  const showSnackbar = useSnackbar();
  const [deleteDownloads] = useDeleteDownloadsMutation();
  return async () => {
    const { error } = await deleteDownloads({ speciesId });
    showSnackbar(t(error ? 'removalFailed' : 'removed'));
  };
}
