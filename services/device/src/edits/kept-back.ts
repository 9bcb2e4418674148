/**
 * A crop, a trim or a removed location keeps something back from everyone it is shared with. Only
 * the user may put another version in the place of such a one.
 */
import { sql } from 'kysely';

/** A condition on a row of `asset_versions`. */
export const keepsBack = (version: string) => /* sql */ `${version}.edit - 'rotate' <> '{}'`;

/** A condition on a row of `assets`. Its albums and links must pass to no other asset. */
export const SHOWS_LESS = sql.raw<boolean>(/* sql */ `exists (
  select from asset_versions shown
  where shown.id = assets.current_version_id and ${keepsBack('shown')}
)`);
