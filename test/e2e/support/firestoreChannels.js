/**
 * The Firestore emulator keeps the channels of a closed page and notifies each on every commit,
 * so it slows down with each test. Returns a function that ends the channels of `context`.
 */
export function trackFirestoreChannels(context) {
  const terminationUrls = new Set();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (sessionId)
      terminationUrls.add(`${origin}${pathname}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate`);
  });

  return () => Promise.all([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
}
