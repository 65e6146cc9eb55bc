/** The keys of an English area file. French also has a _many form of each plural key. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
} & { [pluralKey: `${string}_many`]: string };
