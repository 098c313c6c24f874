/** An edit sends only these, so it keeps another administrator's change to a different field. */
export function pickChangedFields<Fields extends object>(
  original: { [Key in keyof Fields]: unknown },
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in edited) {
    const isChanged = JSON.stringify(edited[key]) !== JSON.stringify(original[key]);
    if (isChanged) changedFields[key] = edited[key];
  }
  return changedFields;
}
