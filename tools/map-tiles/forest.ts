/** The settings that are specific to one forest. */
export const FOREST = {
  // The app copies the database only once per file name: increase the version after a change.
  tileFileName: 'compiegne-v1.db',
  manifestFileName: 'compiegne.json',
  bounds: { west: 2.74, south: 49.28, east: 3.05, north: 49.5 },
  minZoom: 10,
  maxZoom: 15,
  attribution: '© OpenStreetMap contributors, IGN',
  areaLabels: [
    { lines: ['Forêt de', 'Compiègne'], lat: 49.378, lon: 2.875 },
    { lines: ['Forêt de', 'Laigue'], lat: 49.457, lon: 2.945 }
  ],
  towns: ['Compiègne'],
  /** Villages whose labels are positioned before the others. */
  priorityVillages: [
    'Pierrefonds',
    'Saint-Jean-aux-Bois',
    'Vieux-Moulin',
    'Lacroix-Saint-Ouen',
    'Choisy-au-Bac'
  ],
  rivers: ["l'Oise", "l'Aisne", "Canal Latéral à l'Oise"]
};
