export {
  belongsToOwner,
  matchesOwnerWord,
  matchesSpeciesWord,
  OWNER_TAGS,
  resolveOwnerLinks,
  selectOwnerSummary
} from './owner-sql';
export type { OwnerSummary, RecordOwner } from './record-owner';
