export const PAGE_SIZE = 50;

/** Calls `processDocument` for each match of an ordered `query`. Returns the errors it threw. */
export async function processInPages(query, processDocument) {
  const errors = [];
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    for (const snapshot of page.docs) {
      await processDocument(snapshot).catch((cause) => {
        const message = `Processing failed: path=${snapshot.ref.path} cause=${cause.stack}`;
        errors.push(new Error(message));
      });
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  return errors;
}
