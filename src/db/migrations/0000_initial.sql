CREATE TABLE `device_backup_states` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`has_changes` integer NOT NULL,
	`idempotency_key` text,
	`last_success_at_ms` integer,
	`has_conflict` integer NOT NULL,
	`failure` text,
	`failed_run_count` integer NOT NULL,
	`retry_at_ms` integer NOT NULL,
	`is_recovery_code_saved` integer NOT NULL,
	`replaced_snapshot` text
);
--> statement-breakpoint
CREATE TABLE `device_photo_downloads` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_restore_markers` (
	`encrypted_values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_restores` (
	`id` integer PRIMARY KEY NOT NULL,
	`restored_at_ms` integer NOT NULL,
	`undo_file_name` text NOT NULL,
	`stale_revision` integer
);
--> statement-breakpoint
CREATE TABLE `device_uploaded_photos` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bookings` (
	`id` text PRIMARY KEY NOT NULL,
	`venue_id` text NOT NULL,
	`title` text NOT NULL,
	`client_name` text NOT NULL,
	`notes` text NOT NULL,
	`date` text NOT NULL,
	`arrival_time` text,
	`start_time` text,
	`end_time` text,
	`time_zone` text NOT NULL,
	`arrives_at_ms` integer,
	`starts_at_ms` integer NOT NULL,
	`ends_at_ms` integer NOT NULL,
	`pay_cents` integer NOT NULL,
	`type` text NOT NULL,
	`band_id` text,
	`is_split_evenly` integer NOT NULL,
	`commission_basis_points` integer NOT NULL,
	`has_commission_override` integer NOT NULL,
	`outdoor_override` integer,
	`status` text NOT NULL,
	`series_id` text,
	`reminder_kinds` text NOT NULL,
	`calendar_id` text,
	`calendar_fields` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`venue_id`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`band_id`) REFERENCES `bands`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `bookings_by_date` ON `bookings` (`date`,`starts_at_ms`);--> statement-breakpoint
CREATE INDEX `bookings_by_status` ON `bookings` (`status`,`date`,`starts_at_ms`);--> statement-breakpoint
CREATE INDEX `bookings_by_venue` ON `bookings` (`venue_id`,`status`,`date`);--> statement-breakpoint
CREATE INDEX `bookings_by_series` ON `bookings` (`series_id`);--> statement-breakpoint
CREATE TABLE `cuts` (
	`id` text PRIMARY KEY NOT NULL,
	`booking_id` text NOT NULL,
	`person_id` text NOT NULL,
	`share_basis_points` integer NOT NULL,
	`amount_cents` integer NOT NULL,
	`is_manual` integer NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`booking_id`) REFERENCES `bookings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cuts_by_booking` ON `cuts` (`booking_id`,`person_id`);--> statement-breakpoint
CREATE INDEX `cuts_by_person` ON `cuts` (`person_id`);--> statement-breakpoint
CREATE TABLE `device_calendars` (
	`id` text PRIMARY KEY NOT NULL,
	`system_id` text NOT NULL,
	`title` text NOT NULL,
	`account_name` text NOT NULL,
	`chosen_at_ms` integer NOT NULL,
	`default_fields` text
);
--> statement-breakpoint
CREATE TABLE `device_calendar_events` (
	`id` text PRIMARY KEY NOT NULL,
	`calendar_id` text NOT NULL,
	`system_calendar_id` text NOT NULL,
	`event_id` text NOT NULL,
	`event_title` text NOT NULL,
	`event_start_key` text NOT NULL,
	`fingerprint` text
);
--> statement-breakpoint
CREATE TABLE `device_last_imports` (
	`summary` text NOT NULL,
	`undo_log` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoice_numbers` (
	`id` integer PRIMARY KEY NOT NULL,
	`number` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoice_numbers_number_unique` ON `invoice_numbers` (`number`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`booking_id` text NOT NULL,
	`number` text NOT NULL,
	`issue_date` text NOT NULL,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`reminder_date` text,
	`bill_to_name` text NOT NULL,
	`bill_to_address` text NOT NULL,
	`description` text NOT NULL,
	`deposit_cents` integer,
	`extra_lines` text NOT NULL,
	`note` text NOT NULL,
	`uncredited_cents` integer NOT NULL,
	`snapshot` text,
	`payment_id` text,
	`entry_id` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`booking_id`) REFERENCES `bookings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number_unique` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_by_booking` ON `invoices` (`booking_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_date` ON `invoices` (`issue_date`,`number`);--> statement-breakpoint
CREATE TABLE `booking_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`booking_id` text NOT NULL,
	FOREIGN KEY (`booking_id`) REFERENCES `bookings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `booking_payments_by_booking` ON `booking_payments` (`booking_id`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `booking_payments_by_date` ON `booking_payments` (`date`);--> statement-breakpoint
CREATE TABLE `cut_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`cut_id` text NOT NULL,
	FOREIGN KEY (`cut_id`) REFERENCES `cuts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cut_payments_by_cut` ON `cut_payments` (`cut_id`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `cut_payments_by_date` ON `cut_payments` (`date`);--> statement-breakpoint
CREATE TABLE `money_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`booking_id` text,
	`band_id` text,
	`amount_cents` integer NOT NULL,
	`share_numerator` integer NOT NULL,
	`share_denominator` integer NOT NULL,
	`category` text,
	`vendor` text NOT NULL,
	`note` text NOT NULL,
	`distance_miles` real NOT NULL,
	`is_round_trip` integer NOT NULL,
	`destination` text NOT NULL,
	`receipt_photo_id` text,
	`is_automatic` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`booking_id`) REFERENCES `bookings`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`band_id`) REFERENCES `bands`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `money_entries_by_date` ON `money_entries` (`date`);--> statement-breakpoint
CREATE INDEX `money_entries_by_kind` ON `money_entries` (`kind`,`date`);--> statement-breakpoint
CREATE INDEX `money_entries_by_booking` ON `money_entries` (`booking_id`,`kind`);--> statement-breakpoint
CREATE INDEX `money_entries_by_search_text` ON `money_entries` (`search_text`,`date`);--> statement-breakpoint
CREATE TABLE `band_members` (
	`band_id` text NOT NULL,
	`person_id` text NOT NULL,
	`share_basis_points` integer NOT NULL,
	`sort_index` integer NOT NULL,
	PRIMARY KEY(`band_id`, `person_id`),
	FOREIGN KEY (`band_id`) REFERENCES `bands`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `bands` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_split_evenly` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`is_archived` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `people_by_name` ON `people` (`is_archived`,`search_text`);--> statement-breakpoint
CREATE TABLE `booking_setlists` (
	`booking_id` text PRIMARY KEY NOT NULL,
	`setlist_id` text NOT NULL,
	FOREIGN KEY (`booking_id`) REFERENCES `bookings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`setlist_id`) REFERENCES `setlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `booking_setlists_by_setlist` ON `booking_setlists` (`setlist_id`);--> statement-breakpoint
CREATE TABLE `setlist_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`section_id` text NOT NULL,
	`song_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`section_id`) REFERENCES `setlist_sections`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`song_id`) REFERENCES `songs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `setlist_entries_by_section` ON `setlist_entries` (`section_id`,`sort_index`);--> statement-breakpoint
CREATE INDEX `setlist_entries_by_song` ON `setlist_entries` (`song_id`);--> statement-breakpoint
CREATE TABLE `setlist_sections` (
	`id` text PRIMARY KEY NOT NULL,
	`setlist_id` text NOT NULL,
	`name` text NOT NULL,
	`is_collapsed` integer NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`setlist_id`) REFERENCES `setlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `setlist_sections_by_setlist` ON `setlist_sections` (`setlist_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `setlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `setlists_by_update` ON `setlists` (`updated_at_ms`);--> statement-breakpoint
CREATE TABLE `songs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`key` text NOT NULL,
	`genre` text NOT NULL,
	`tuning` text NOT NULL,
	`duration_seconds` integer,
	`tempo_bpm` integer,
	`normalized_title` text NOT NULL,
	`normalized_artist` text NOT NULL,
	`normalized_genre` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	`lyrics` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `songs_by_search_text` ON `songs` (`search_text`);--> statement-breakpoint
CREATE INDEX `songs_by_title` ON `songs` (`normalized_title`);--> statement-breakpoint
CREATE INDEX `songs_by_artist` ON `songs` (`normalized_artist`,`search_text`);--> statement-breakpoint
CREATE INDEX `songs_by_genre` ON `songs` (`normalized_genre`,`search_text`);--> statement-breakpoint
CREATE INDEX `songs_by_key` ON `songs` (`key`,`search_text`);--> statement-breakpoint
CREATE TABLE `device_drive_estimates` (
	`id` text PRIMARY KEY NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`duration_seconds` integer NOT NULL,
	`distance_meters` integer NOT NULL,
	`estimated_at_ms` integer NOT NULL,
	`origin_latitude` real NOT NULL,
	`origin_longitude` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_forecasts` (
	`id` text PRIMARY KEY NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`showtime_ms` integer NOT NULL,
	`temperature_fahrenheit` real NOT NULL,
	`rain_chance_percent` integer NOT NULL,
	`fetched_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_trips` (
	`id` text PRIMARY KEY NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`duration_seconds` integer NOT NULL,
	`distance_meters` integer NOT NULL,
	`estimated_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`venue_id` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`venue_id`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `contacts_by_venue` ON `contacts` (`venue_id`);--> statement-breakpoint
CREATE TABLE `outreach_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`venue_id` text NOT NULL,
	`date` text NOT NULL,
	`method` text NOT NULL,
	`note` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`venue_id`) REFERENCES `venues`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outreach_logs_by_venue` ON `outreach_logs` (`venue_id`,`date`);--> statement-breakpoint
CREATE TABLE `venues` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`latitude` real,
	`longitude` real,
	`time_zone` text,
	`pin_precision` text,
	`located_at_ms` integer,
	`is_outdoor` integer NOT NULL,
	`status` text NOT NULL,
	`typical_pay_cents` integer,
	`last_outreach_date` text,
	`outreach_reminder_date` text,
	`notes` text NOT NULL,
	`is_archived` integer NOT NULL,
	`created_at_ms` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `venues_by_name` ON `venues` (`is_archived`,`search_text`);--> statement-breakpoint
CREATE INDEX `venues_by_status` ON `venues` (`is_archived`,`status`,`search_text`);--> statement-breakpoint
CREATE INDEX `venues_by_outreach` ON `venues` (`is_archived`,`last_outreach_date`);--> statement-breakpoint
CREATE INDEX `venues_by_reminder` ON `venues` (`is_archived`,`outreach_reminder_date`);