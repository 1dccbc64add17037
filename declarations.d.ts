/** Babel inlines these files as strings. */
declare module '*.svg' {
  const markup: string;
  export default markup;
}
