export interface HealthTables {}

export interface HealthSealed {}
