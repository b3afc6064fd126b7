DROP INDEX "creator_profiles_search_index";--> statement-breakpoint
CREATE INDEX "creator_profiles_search_index" ON "creator_profiles" USING gin ("search_text" gin_trgm_ops,(array["category"]));