export interface SharingTables {}

export interface SharingSealed {}
