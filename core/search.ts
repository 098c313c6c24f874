function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}

/** Filters a list that is fully loaded, as the server filters a paged one. */
export function matchesSearch(text: string, term = ''): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(term)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
