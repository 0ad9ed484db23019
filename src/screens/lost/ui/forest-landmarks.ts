import type { LandmarkSource } from '@/features/guidance';

export const FOREST_LANDMARKS: LandmarkSource = require('../../../../assets/map/compiegne.json');
