import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Times are Unix milliseconds. Species ids have no foreign key: they refer to bundled content.

export const pois = sqliteTable(
  'pois',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: ['find', 'car', 'start'] }).notNull(),
    name: text('name').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    /** Null for coordinates that were typed, imported or picked on the map. */
    accuracyM: real('accuracy_m'),
    speciesIds: text('species_ids', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull()
  },
  (table) => [index('pois_created_at').on(table.createdAt)]
);

const createPoiLink = (columnName: string) =>
  text(columnName).references(() => pois.id, { onDelete: 'set null' });

export const identificationSessions = sqliteTable(
  'identification_sessions',
  {
    id: text('id').primaryKey(),
    /** Maps a criterion id to an answer id or "unknown". */
    answers: text('answers', { mode: 'json' }).$type<Record<string, string>>().notNull(),
    topResults: text('top_results', { mode: 'json' })
      .$type<{ speciesId: string; score: number }[]>()
      .notNull(),
    /** The species that the user settled on. */
    chosenSpeciesId: text('chosen_species_id'),
    /** A marked point that replaces the position taken on save. */
    poiId: createPoiLink('poi_id'),
    lat: real('lat'),
    lon: real('lon'),
    accuracyM: real('accuracy_m'),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull()
  },
  (table) => [index('identification_sessions_created_at').on(table.createdAt)]
);

const createOwnerLinks = () => ({
  speciesId: text('species_id'),
  poiId: createPoiLink('poi_id'),
  sessionId: text('session_id').references(() => identificationSessions.id, {
    onDelete: 'set null'
  })
});

export const notes = sqliteTable(
  'notes',
  {
    id: text('id').primaryKey(),
    ...createOwnerLinks(),
    text: text('text').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull()
  },
  (table) => [
    index('notes_created_at').on(table.createdAt),
    index('notes_species_id').on(table.speciesId),
    index('notes_poi_id').on(table.poiId),
    index('notes_session_id').on(table.sessionId)
  ]
);

export const userPhotos = sqliteTable(
  'user_photos',
  {
    id: text('id').primaryKey(),
    ...createOwnerLinks(),
    /** File name relative to the photo directory, whose absolute path changes on iOS updates. */
    fileUri: text('file_uri').notNull(),
    takenAt: integer('taken_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    lat: real('lat'),
    lon: real('lon')
  },
  (table) => [
    index('user_photos_taken_at').on(table.takenAt),
    index('user_photos_species_id').on(table.speciesId),
    index('user_photos_poi_id').on(table.poiId),
    index('user_photos_session_id').on(table.sessionId)
  ]
);

export const favourites = sqliteTable('favourites', {
  speciesId: text('species_id').primaryKey(),
  addedAt: integer('added_at').notNull()
});

export const tracks = sqliteTable('tracks', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  startPoiId: createPoiLink('start_poi_id'),
  distanceM: real('distance_m').notNull(),
  startedAt: integer('started_at').notNull(),
  /** Null while the track is being recorded. */
  endedAt: integer('ended_at'),
  updatedAt: integer('updated_at').notNull()
});

export const trackPoints = sqliteTable(
  'track_points',
  {
    /** Gives the order of the points of a track. */
    id: integer('id').primaryKey(),
    trackId: text('track_id')
      .notNull()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    segmentIndex: integer('segment_index').notNull(),
    /** Null for an imported point without a time. */
    timestamp: integer('timestamp'),
    lat: real('lat').notNull(),
    lon: real('lon').notNull()
  },
  (table) => [index('track_points_track_id').on(table.trackId)]
);

export const quizResults = sqliteTable('quiz_results', {
  id: text('id').primaryKey(),
  level: integer('level').notNull(),
  score: integer('score').notNull(),
  correctSpeciesIds: text('correct_species_ids', { mode: 'json' }).$type<string[]>().notNull(),
  missedSpeciesIds: text('missed_species_ids', { mode: 'json' }).$type<string[]>().notNull(),
  playedAt: integer('played_at').notNull()
});

/** Single JSON values: the settings, the identification in progress, drafts. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull()
});
