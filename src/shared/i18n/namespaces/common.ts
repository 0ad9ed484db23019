import { defineMessages } from '../define-messages';

export const common = defineMessages({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    edit: 'Edit',
    delete: 'Delete',
    undo: 'Undo',
    retry: 'Try again',
    loading: 'Loading',
    kilobytes: '{{value}} kB',
    megabytes: '{{value}} MB',
    gigabytes: '{{value}} GB',
    settings: 'Settings',
    clearSearch: 'Clear the search',
    openSystemSettings: 'Open phone settings',
    errorTitle: 'Something went wrong',
    readFailed: 'Your records could not be read. Nothing has been deleted.',
    saveFailed: 'That could not be saved. Check that the phone has free space, then try again.',
    crashMessage: 'This screen could not be shown. Your records are untouched.',
    newerDatabase:
      'Your records were saved by a newer version of Boletarium. Update the app to open them. Nothing has been deleted.',
    tabs: {
      Encyclopedia: 'Encyclopedia',
      Quiz: 'Quiz',
      Identify: 'Identify',
      Navigate: 'Navigate',
      MyData: 'My Data'
    }
  },
  fr: {
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    save: 'Enregistrer',
    edit: 'Modifier',
    delete: 'Supprimer',
    undo: 'Annuler',
    retry: 'Réessayer',
    loading: 'Chargement',
    kilobytes: '{{value}} ko',
    megabytes: '{{value}} Mo',
    gigabytes: '{{value}} Go',
    settings: 'Réglages',
    clearSearch: 'Effacer la recherche',
    openSystemSettings: 'Ouvrir les réglages du téléphone',
    errorTitle: 'Un problème est survenu',
    readFailed: 'Vos données n’ont pas pu être lues. Rien n’a été supprimé.',
    saveFailed:
      'L’enregistrement a échoué. Vérifiez qu’il reste de la place sur le téléphone, puis réessayez.',
    crashMessage: 'Cet écran n’a pas pu s’afficher. Vos données sont intactes.',
    newerDatabase:
      'Vos données viennent d’une version plus récente de Boletarium. Mettez l’application à jour pour les ouvrir. Rien n’a été supprimé.',
    tabs: {
      Encyclopedia: 'Encyclopédie',
      Quiz: 'Quiz',
      Identify: 'Identifier',
      Navigate: 'S’orienter',
      MyData: 'Mon carnet'
    }
  }
});
