CREATE TABLE `scanItems` (
	`id` text PRIMARY KEY NOT NULL,
	`scanId` text NOT NULL,
	`position` integer NOT NULL,
	`rawText` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`ingredientId` text,
	`mentionedIds` text NOT NULL,
	`status` text NOT NULL,
	`language` text NOT NULL,
	`reasons` text NOT NULL,
	`boxes` text NOT NULL,
	FOREIGN KEY (`scanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `items_by_scan` ON `scanItems` (`scanId`,`position`);--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`name` text,
	`searchName` text NOT NULL,
	`photoUri` text,
	`rating` text NOT NULL,
	`greenCount` integer NOT NULL,
	`orangeCount` integer NOT NULL,
	`redCount` integer NOT NULL,
	`unknownCount` integer NOT NULL,
	`incomplete` text,
	`dictVersion` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`notes` text NOT NULL,
	`corrections` text NOT NULL,
	`ocrText` text NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scans_by_date` ON `scans` (`createdAt`,`id`,`searchName`);--> statement-breakpoint
CREATE TABLE `usage` (
	`date` text PRIMARY KEY NOT NULL,
	`scansToday` integer NOT NULL
);
