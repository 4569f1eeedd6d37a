-- Indexed substring search within one account: gin (user_id, search_text gin_trgm_ops).
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;
