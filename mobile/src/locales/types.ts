import type { en } from './en';

interface PluralMessage {
  one: string;
  other: string;
}

type Message = string | PluralMessage;

/** The dotted path of every message in `Tree`. */
export type MessageKey<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${MessageKey<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageAt<Tree, Path> =
  Path extends `${infer Head extends keyof Tree & string}.${infer Rest}`
    ? MessageAt<Tree[Head], Rest>
    : Tree[Path & keyof Tree];

type PlaceholderName<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

type ParameterName<Value> = Value extends PluralMessage
  ? 'count' | PlaceholderName<Value['other']>
  : PlaceholderName<Value>;

/** No argument for a plain message; otherwise one object with a value for each placeholder. */
export type MessageArguments<Value> = [ParameterName<Value>] extends [never]
  ? []
  : [parameters: Record<ParameterName<Value>, string | number>];

type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : Translation<Tree[Key]>;
};

/** The English keys with any text. A translation with a missing or extra key does not compile. */
export type Messages = Translation<typeof en>;
