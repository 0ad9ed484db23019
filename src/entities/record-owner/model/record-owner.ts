/** What a note or photo is attached to. With no id, the record stands alone. */
export interface RecordOwner {
  speciesId?: string;
  poiId?: string;
  sessionId?: string;
}

/** What a list shows about the owner of a note or photo. */
export interface OwnerSummary {
  /** The record's own species, or else the one chosen in its identification. */
  ownerSpeciesId: string | null;
  poiName: string | null;
  sessionId: string | null;
}
