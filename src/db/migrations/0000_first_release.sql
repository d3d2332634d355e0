CREATE TABLE `blade_loads` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`piece_id` text NOT NULL,
	`razor_id` text NOT NULL,
	`blade_id` text NOT NULL,
	`loaded_at` integer NOT NULL,
	`removed_at` integer,
	`end_reason` text,
	`start_uses` integer,
	`threshold` integer NOT NULL,
	`reminders_off` integer NOT NULL,
	`opened_by_shave_id` text,
	`replaced_load_id` text
);
--> statement-breakpoint
CREATE INDEX `blade_loads_by_piece` ON `blade_loads` (`piece_id`,`loaded_at`);--> statement-breakpoint
CREATE INDEX `blade_loads_by_razor` ON `blade_loads` (`razor_id`,`loaded_at`);--> statement-breakpoint
CREATE INDEX `blade_loads_by_razor_end` ON `blade_loads` (`razor_id`,`removed_at`);--> statement-breakpoint
CREATE TABLE `blade_pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`load_id` text NOT NULL,
	`blade_id` text NOT NULL,
	`razor_id` text NOT NULL,
	`loaded_at` integer NOT NULL,
	`threshold` integer NOT NULL,
	`reminders_off` integer NOT NULL,
	`is_open` integer NOT NULL,
	`state` text NOT NULL,
	`first_loaded_at` integer NOT NULL,
	`start_uses` integer NOT NULL,
	`uses` integer NOT NULL,
	`last_used_at` integer,
	`reminded` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `blade_pieces_by_state` ON `blade_pieces` (`state`,`razor_id`);--> statement-breakpoint
CREATE INDEX `blade_pieces_by_razor` ON `blade_pieces` (`razor_id`,`is_open`);--> statement-breakpoint
CREATE INDEX `blade_pieces_by_blade` ON `blade_pieces` (`blade_id`,`state`);--> statement-breakpoint
CREATE INDEX `blade_pieces_to_rearm` ON `blade_pieces` (`reminded`) WHERE reminded = 1 and (uses < threshold or reminders_off = 1);--> statement-breakpoint
CREATE TABLE `item_scent_tags` (
	`item_id` text NOT NULL,
	`position` integer NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`item_id`, `position`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `item_scent_tags_by_tag` ON `item_scent_tags` (`tag_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`category` text NOT NULL,
	`brand` text NOT NULL,
	`name` text NOT NULL,
	`material` text,
	`aggression` integer,
	`rating` real,
	`scent_category` text,
	`notes` text,
	`status` text NOT NULL,
	`archive_reason` text,
	`image_key` text,
	`format` text,
	`blade_threshold` integer,
	`stock_count` integer,
	`stock_counted_at` integer,
	`created_at` integer NOT NULL,
	`name_key` text NOT NULL,
	`notes_key` text,
	`use_count` integer DEFAULT 0 NOT NULL,
	`last_used_at` integer,
	`last_used_day` text
);
--> statement-breakpoint
CREATE INDEX `items_by_name` ON `items` (`category`,`name_key`);--> statement-breakpoint
CREATE INDEX `items_by_last_use` ON `items` (`category`,`status`,`last_used_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_by_image` ON `items` (`image_key`) WHERE image_key is not null;--> statement-breakpoint
CREATE TABLE `match_pairs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`item_a_id` text NOT NULL,
	`item_b_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `match_pairs_by_item_a` ON `match_pairs` (`item_a_id`);--> statement-breakpoint
CREATE INDEX `match_pairs_by_item_b` ON `match_pairs` (`item_b_id`);--> statement-breakpoint
CREATE TABLE `scent_tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`label` text NOT NULL,
	`label_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scent_tags_by_label` ON `scent_tags` (`label_key`);--> statement-breakpoint
CREATE TABLE `shave_items` (
	`shave_id` text NOT NULL,
	`position` integer NOT NULL,
	`item_id` text NOT NULL,
	`slot` text NOT NULL,
	`used_at` integer,
	PRIMARY KEY(`shave_id`, `position`),
	FOREIGN KEY (`shave_id`) REFERENCES `shaves`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shave_items_by_item` ON `shave_items` (`item_id`,`used_at`,`shave_id`);--> statement-breakpoint
CREATE TABLE `shaves` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`performed_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`area` text NOT NULL,
	`blade_load_id` text,
	`setting` text,
	`passes` integer NOT NULL,
	`rating` real,
	`notes` text,
	`photo_key` text,
	`created_at` integer NOT NULL,
	`local_day` text NOT NULL,
	`notes_key` text,
	`blade_use_number` integer
);
--> statement-breakpoint
CREATE INDEX `shaves_by_time` ON `shaves` (`performed_at`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `shaves_by_day` ON `shaves` (`local_day`,`performed_at`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `shaves_by_rating` ON `shaves` (`rating`,`performed_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `shaves_by_blade_load` ON `shaves` (`blade_load_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `shaves_by_photo` ON `shaves` (`photo_key`) WHERE photo_key is not null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`refusal` text,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `photo_states` (
	`key` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`owner_email` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`preferences_updated_at` integer DEFAULT 0 NOT NULL,
	`last_synced_at` integer
);
