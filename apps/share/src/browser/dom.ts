const GONE = 410;

export function find<Found extends HTMLElement>(parent: ParentNode, selector: string): Found {
  const found = parent.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

/** Rejects unless the device gives it. Once the link has ended, the whole page says so. */
export async function ask(url: string, init?: RequestInit): Promise<Response> {
  const reply = await fetch(url, init);
  if (reply.status === GONE) location.reload();
  if (!reply.ok) throw new Error(`The device answered ${reply.status}`);
  return reply;
}
