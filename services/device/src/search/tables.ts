export interface SearchTables {}

export interface SearchSealed {}
