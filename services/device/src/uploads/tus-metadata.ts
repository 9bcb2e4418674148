import { HearthrollError, type UploadMetadata, uploadMetadataSchema } from '@hearthroll/contracts';

/** Reads `Upload-Metadata`: pairs of a key and a value in base 64, between commas. */
export function parseUploadMetadata(header: string): UploadMetadata {
  const pairs = header.split(',').map((pair) => {
    const [name = '', value = ''] = pair.trim().split(' ');
    return [name, Buffer.from(value, 'base64').toString() || undefined] as const;
  });
  const { data, error } = uploadMetadataSchema.safeParse(Object.fromEntries(pairs));
  if (data) return data;
  const faults = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new HearthrollError('BAD_REQUEST', `Upload-Metadata is not valid. ${faults.join('; ')}`);
}
