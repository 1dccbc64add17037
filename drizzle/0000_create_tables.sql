CREATE TABLE `entitlements` (
	`product_id` text PRIMARY KEY NOT NULL,
	`full_unlocked` integer NOT NULL,
	`transaction_id` text,
	`verified_at` integer,
	`first_absent_at` integer,
	`lock_reason` text
);
--> statement-breakpoint
CREATE TABLE `horses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birth_year` integer,
	`goals` text NOT NULL,
	`limitations` text,
	`vet_note` text,
	`health_flag` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_active` integer NOT NULL,
	`warm_up_first` integer NOT NULL,
	`excluded_exercise_ids` text NOT NULL,
	CONSTRAINT "horses_name" CHECK(length("horses"."name") BETWEEN 1 AND 40),
	CONSTRAINT "horses_limitations" CHECK(length("horses"."limitations") BETWEEN 0 AND 2000),
	CONSTRAINT "horses_vet_note" CHECK(length("horses"."vet_note") BETWEEN 0 AND 2000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `horses_single_active` ON `horses` (`is_active`) WHERE is_active = 1;--> statement-breakpoint
CREATE TABLE `log_items` (
	`log_id` text NOT NULL,
	`order` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`reps_done` integer NOT NULL,
	`skipped` integer NOT NULL,
	PRIMARY KEY(`log_id`, `order`),
	FOREIGN KEY (`log_id`) REFERENCES `session_logs`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "log_items_reps" CHECK("log_items"."reps_done" BETWEEN 0 AND 50)
);
--> statement-breakpoint
CREATE TABLE `plan_days` (
	`id` text PRIMARY KEY NOT NULL,
	`horse_id` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`time` text,
	`program_session_id` text,
	FOREIGN KEY (`horse_id`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "plan_days_type" CHECK("plan_days"."type" IN ('session', 'rest', 'riding'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plan_days_horse_date` ON `plan_days` (`horse_id`,`date`);--> statement-breakpoint
CREATE TABLE `plan_items` (
	`plan_day_id` text NOT NULL,
	`order` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`reps` integer NOT NULL,
	`hold_seconds` integer NOT NULL,
	PRIMARY KEY(`plan_day_id`, `order`),
	FOREIGN KEY (`plan_day_id`) REFERENCES `plan_days`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "plan_items_order" CHECK("plan_items"."order" BETWEEN 0 AND 11),
	CONSTRAINT "plan_items_reps" CHECK("plan_items"."reps" BETWEEN 1 AND 50),
	CONSTRAINT "plan_items_hold" CHECK("plan_items"."hold_seconds" BETWEEN 0 AND 120)
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`horse_id` text NOT NULL,
	`offset_min` integer NOT NULL,
	`enabled` integer NOT NULL,
	`scheduled_ids` text NOT NULL,
	FOREIGN KEY (`horse_id`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reminders_offset" CHECK("reminders"."offset_min" IN (15, 30, 60, 120))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_horse_offset` ON `reminders` (`horse_id`,`offset_min`);--> statement-breakpoint
CREATE TABLE `session_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`horse_id` text NOT NULL,
	`date` integer NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`source` text NOT NULL,
	`program_session_id` text,
	`mood` integer NOT NULL,
	`notes` text,
	FOREIGN KEY (`horse_id`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "session_logs_duration" CHECK("session_logs"."duration_sec" BETWEEN 0 AND 36000),
	CONSTRAINT "session_logs_source" CHECK("session_logs"."source" IN ('today', 'plan', 'program', 'manual')),
	CONSTRAINT "session_logs_mood" CHECK("session_logs"."mood" BETWEEN 1 AND 5),
	CONSTRAINT "session_logs_notes" CHECK(length("session_logs"."notes") BETWEEN 0 AND 2000)
);
--> statement-breakpoint
CREATE INDEX `session_logs_horse_date` ON `session_logs` (`horse_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `session_logs_horse_local_date` ON `session_logs` (`horse_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `session_logs_horse_program` ON `session_logs` (`horse_id`,`program_session_id`);--> statement-breakpoint
CREATE TABLE `unfinished_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`horse_id` text NOT NULL,
	`source` text NOT NULL,
	`program_session_id` text,
	`steps` text NOT NULL,
	`step_index` integer NOT NULL,
	`started_at` integer NOT NULL,
	`elapsed_ms` integer NOT NULL,
	`last_active_at` integer NOT NULL,
	`is_awaiting_log` integer NOT NULL,
	`log_draft` text,
	FOREIGN KEY (`horse_id`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `unfinished_sessions_horse` ON `unfinished_sessions` (`horse_id`);