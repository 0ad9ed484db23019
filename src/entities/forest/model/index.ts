export { FOREST, type LineStyle, type Stand, type TreeGroup } from './forest';
export {
  countSpeciesByMonth,
  getHostTreeGroups,
  HOST_CRITERION_ID,
  listForestSpecies,
  listStandSpecies
} from './habitat';
