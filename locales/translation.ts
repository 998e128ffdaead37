/** The keys of an English namespace, with any text as their values. */
export type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends readonly string[]
      ? readonly string[]
      : Translation<English[Key]>;
};
