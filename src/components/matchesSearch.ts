function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when every word of `searchText` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(
  searchText: string,
  fields: readonly (string | null | undefined)[],
): boolean {
  const fieldText = normalizeText(fields.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => fieldText.includes(word));
}
