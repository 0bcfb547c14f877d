CREATE TABLE "forecasts" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"fetched_at" timestamp with time zone DEFAULT now() NOT NULL,
	"hours" jsonb NOT NULL,
	CONSTRAINT "forecasts_lat_lng_pk" PRIMARY KEY("lat","lng")
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text,
	"house_label" text,
	"house_number" integer,
	"street" text,
	"locality" text NOT NULL,
	"name_word_count" smallint NOT NULL,
	"street_word_count" smallint NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE INDEX "places_lexemes_index" ON "places" USING gin ("lexemes");