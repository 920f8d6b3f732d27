-- Trigram indexes serve search, and the collation sorts Arabic names with numbers in their order.
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE COLLATION IF NOT EXISTS arabic_natural (provider = icu, locale = 'ar-u-kn-true');
