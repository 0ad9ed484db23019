import { startPreviewServer } from './preview-server';

const edition = process.env.EXPO_PUBLIC_EDITION === 'full' ? 'full' : 'lite';

startPreviewServer(edition, Number(process.argv[2]));
