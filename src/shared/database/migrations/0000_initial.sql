CREATE TABLE `favourites` (
	`species_id` text PRIMARY KEY NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `identification_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`top_results` text NOT NULL,
	`chosen_species_id` text,
	`poi_id` text,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`poi_id`) REFERENCES `pois`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `identification_sessions_created_at` ON `identification_sessions` (`created_at`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text,
	`poi_id` text,
	`session_id` text,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`poi_id`) REFERENCES `pois`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`session_id`) REFERENCES `identification_sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `notes_created_at` ON `notes` (`created_at`);--> statement-breakpoint
CREATE INDEX `notes_species_id` ON `notes` (`species_id`);--> statement-breakpoint
CREATE INDEX `notes_poi_id` ON `notes` (`poi_id`);--> statement-breakpoint
CREATE INDEX `notes_session_id` ON `notes` (`session_id`);--> statement-breakpoint
CREATE TABLE `pois` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`species_ids` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pois_created_at` ON `pois` (`created_at`);--> statement-breakpoint
CREATE TABLE `quiz_results` (
	`id` text PRIMARY KEY NOT NULL,
	`level` integer NOT NULL,
	`score` integer NOT NULL,
	`correct_species_ids` text NOT NULL,
	`missed_species_ids` text NOT NULL,
	`played_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`track_id` text NOT NULL,
	`segment_index` integer NOT NULL,
	`timestamp` integer,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `track_points_track_id` ON `track_points` (`track_id`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_poi_id` text,
	`distance_m` real NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`start_poi_id`) REFERENCES `pois`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `user_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text,
	`poi_id` text,
	`session_id` text,
	`file_uri` text NOT NULL,
	`taken_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`lat` real,
	`lon` real,
	FOREIGN KEY (`poi_id`) REFERENCES `pois`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`session_id`) REFERENCES `identification_sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `user_photos_taken_at` ON `user_photos` (`taken_at`);--> statement-breakpoint
CREATE INDEX `user_photos_species_id` ON `user_photos` (`species_id`);--> statement-breakpoint
CREATE INDEX `user_photos_poi_id` ON `user_photos` (`poi_id`);--> statement-breakpoint
CREATE INDEX `user_photos_session_id` ON `user_photos` (`session_id`);