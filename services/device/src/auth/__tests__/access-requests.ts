/** Makes a well-formed request for any route, from the OpenAPI document alone. */
import { randomUUID } from 'node:crypto';
import {
  API_PREFIX,
  formatUploadMetadata,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  uploadMetadataSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';

/** What each id names. In a path, `{id}` goes by the segment before it. */
const KINDS = {
  asset: ['assets', 'assetId', 'assetIds', 'coverAssetId', 'hostId'],
  version: ['versionId', 'versionIds', 'currentVersionId'],
  part: ['partId'],
  file: ['cursor'],
  contentHash: ['contentHash', 'contentHashes', 'partOf'],
  upload: ['uploads'],
  album: ['albums'],
  folder: ['folders', 'folderId'],
  link: ['links'],
  friend: ['friends', 'friendIds'],
  post: ['posts', 'id'],
  person: ['people', 'person', 'personId', 'intoId'],
  face: ['faces', 'faceIds'],
  phone: ['phones'],
  passwordChange: ['passwords'],
};

/** For what a schema cannot give by itself. */
const SAMPLES = {
  disk: { id: 'DD4', name: 'Drive', sizeBytes: 1e12, holds: 'nothing' },
  edit: { rotate: 90 },
  grant: '0'.repeat(32),
  grants: ['0'.repeat(32)],
  hello: 'AAAA',
  card: null,
  nonce: randomUUID(),
  salt: randomUUID(),
  number: 1,
  requestId: undefined,
  secretHalf: undefined,
  invitation: undefined,
  sha256: '0'.repeat(64),
  today: '2030-06-15',
  username: 'newcomer',
  version: '9.9.9',
  'upload-length': '9',
  'upload-offset': '0',
};

const UPLOAD_METADATA = z.toJSONSchema(uploadMetadataSchema, { io: 'input' });

function valueFor(name, schema, isRequired, ids) {
  if (name in SAMPLES) return SAMPLES[name];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return valueFor(name, choice, isRequired, ids);
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      valueFor(key, field, schema.required?.includes(key), ids),
    ]);
    return Object.fromEntries(fields);
  }
  if (schema.items) {
    const item = valueFor(name, schema.items, isRequired, ids);
    return item === undefined ? undefined : [item];
  }

  // People on one device know each other's account ids.
  if (/^(members|accountIds?)$/.test(name)) return ids.account;
  if (schema.format === 'uuid' || schema.pattern?.includes('[0-9a-f]') || /Ids?$|^id$/.test(name)) {
    const kind = Object.keys(KINDS).find((each) => KINDS[each].includes(name));
    if (!kind) throw new Error(`Add "${name}" to KINDS or SAMPLES.`);
    return ids.next(kind, isRequired);
  }

  if (!isRequired) return undefined;
  if (schema.format === 'date-time') return new Date().toISOString();
  const plain = { string: 'walnut lantern', boolean: true, integer: 1, number: 1 };
  const value = schema.const ?? schema.enum?.[0] ?? plain[schema.type];
  if (value === undefined) throw new Error(`Add "${name}" to SAMPLES.`);
  return value;
}

/** `ids.next(kind, isRequired)` is asked for each id in turn. Gives the arguments of `api.call`. */
export function requestFor({ method, pattern, parameters = [], requestBody }, ids) {
  let path = pattern;
  const query = new URLSearchParams();
  const headers = { 'tus-resumable': TUS_VERSION };
  for (const { in: place, name, schema, required } of parameters) {
    if (name === 'upload-metadata') {
      const metadata = valueFor(name, UPLOAD_METADATA, true, ids);
      headers[name] = formatUploadMetadata({ ...metadata, role: metadata.partOf && 'edit' });
      continue;
    }
    const segment = name === 'id' && /([\w-]+)\/{id}/.exec(pattern)?.[1];
    const value = valueFor(segment || name, schema, required, ids);
    if (value === undefined) continue;
    if (place === 'path') path = path.replace(`{${name}}`, value);
    else if (place === 'query') query.append(name, value);
    else headers[name] = value;
  }
  const schema = requestBody?.content['application/json'].schema;
  const content = schema && { json: valueFor('body', schema, true, ids) };
  const chunk = 'upload-offset' in headers && { body: Buffer.alloc(65_536) };
  if (chunk) {
    Object.assign(headers, { 'content-type': TUS_CONTENT_TYPE, 'x-http-method-override': 'PATCH' });
  }
  return [method, `${path}?${query}`, { headers, ...content, ...chunk }];
}

/** A choice in a path, such as a rendition, leads to other code, so each is a route of its own. */
function eachChoiceIn(route) {
  const choice = route.parameters?.find((each) => each.in === 'path' && each.schema.enum);
  if (!choice) return [route];
  return choice.schema.enum.map((value) => ({
    ...route,
    parameters: route.parameters.map((each) =>
      each === choice ? { ...each, schema: { const: value } } : each,
    ),
  }));
}

/** Each has `needs`, the number of credentials that it asks for, and `kinds`, one for each id. */
export function routesOf({ paths }) {
  return Object.entries(paths).flatMap(([url, operations]) =>
    Object.entries(operations).flatMap(([verb, operation]) => {
      const [method, pattern] = [verb.toUpperCase(), url.replace(API_PREFIX, '')];
      const needs = Object.keys(operation.security[0] ?? {}).length;
      const name = `${method} ${pattern}`;
      const route = { ...operation, name, method, pattern, needs, kinds: [] };
      requestFor(route, { account: 'a', next: (kind) => String(route.kinds.push(kind)) });
      return eachChoiceIn(route);
    }),
  );
}
