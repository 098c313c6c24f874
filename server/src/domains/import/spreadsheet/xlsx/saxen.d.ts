// saxen ships no types. These cover the part of its documented API that archive.ts uses.
declare module 'saxen' {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: 'openTag',
      hook: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', hook: (value: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
