/** The keys of a Korean file. English may add `<key>_one` for the singular of a text with a `count`. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [Key in keyof Korean & string as `${Key}_one`]?: string };
