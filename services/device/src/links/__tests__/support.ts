export async function share(api, assets, { title = 'Summer', days = 7 } = {}) {
  const assetIds = assets.map((asset) => asset.id);
  const album = await (await api.post('/albums', { title, assetIds })).json();
  return (await api.post(`/albums/${album.id}/links`, { days })).json();
}

export const itemUrl = (link, asset, rendition = 'file') =>
  `${link.url}/${asset.id}/${asset.currentVersionId}/${rendition}`;

export async function bytesAt(url, init) {
  const reply = await fetch(url, init);
  if (!reply.ok) throw new Error(`${reply.status} ${reply.headers.get('hearthroll-error')}`);
  return Buffer.from(await reply.arrayBuffer());
}

/** The ids of the assets on a link's first page. */
export async function shownBy(link) {
  const page = String(await bytesAt(link.url));
  return [...page.matchAll(/href="\/s\/\w+\/([\w-]+)\/[\w-]+\/file"/g)].map(([, id]) => id);
}
