export async function fetchJson(path, options) {
  const response = await fetch(path, options).catch(() => {
    throw new Error('The office server is not responding. Check that it is still running.');
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

export function runAction(actionName, input) {
  return fetchJson(`/api/${actionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
}

export function getMediaUrl(key) {
  return `/media/${encodeURIComponent(key)}`;
}
