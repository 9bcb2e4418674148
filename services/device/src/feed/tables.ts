export interface FeedTables {}

export interface FeedSealed {}
