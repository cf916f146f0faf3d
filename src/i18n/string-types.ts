type Plural = { one: string; other: string };

/** The shape of a translation of `Strings`. Turkish has no plural after a number, so a plural may become one string. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string | Plural ? string | Strings[Key] : Translation<Strings[Key]>;
};

/** The dotted path of every string in `Strings`. */
export type StringPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | Plural ? Key : `${Key}.${StringPath<Strings[Key]>}`;
}[keyof Strings & string];
