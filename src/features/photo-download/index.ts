export { photoDownloadSlice } from './state/photo-download-slice';
export { useDownloadRunner } from './state/use-download-runner';
export { DownloadsSection } from './ui/DownloadsSection';
export { SpeciesDownloadControl } from './ui/SpeciesDownloadControl';
