import { useState } from 'react';

/**
 * Returns the item with `itemId` as it was when first found in `items`. An editor keeps that
 * version, so another coach's edit or deletion does not discard what is being typed.
 */
export function useOriginalItem(items, itemId) {
  const [original, setOriginal] = useState();
  if (original && original.id === itemId) return original;

  const item = items.find(({ id }) => id === itemId);
  if (item) setOriginal(item);
  return item;
}
