export async function documentsUnder(parent) {
  const collections = await parent.listCollections();
  // Unlike a query, this also lists a deleted document that still has collections under it.
  const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  if (refs.length === 0) return [];
  const snapshots = await refs[0].firestore.getAll(...refs);
  const below = await Promise.all(refs.map(documentsUnder));
  return [
    ...snapshots.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() })),
    ...below.flat(),
  ];
}

const bytesAsText = (_, value) => (value?.type === 'Buffer' ? Buffer.from(value.data).toString() : value);

/** The paths of the documents that hold one of these texts, in any letter case: in their path, keys, values or bytes. */
export async function tracesOf(db, ...texts) {
  return (await documentsUnder(db)).flatMap((document) => {
    const whole = JSON.stringify(document, bytesAsText).toLowerCase();
    return texts.some((text) => whole.includes(text.toLowerCase())) ? [document.path] : [];
  });
}
