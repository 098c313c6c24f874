type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/**
 * The keys of an English section, with one unsuffixed key in place of each plural pair. CLDR
 * versions disagree on whether Vietnamese has a `one` category, and that key serves both.
 */
export type Translation<English> = {
  [Key in keyof English as RemovePluralSuffix<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
