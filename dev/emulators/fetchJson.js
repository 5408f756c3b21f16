export async function fetchJson(url, method = 'GET') {
  const response = await fetch(url, { method });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
