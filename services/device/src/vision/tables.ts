export interface VisionTables {}

export interface VisionSealed {}
