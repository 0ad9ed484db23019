/** babel-plugin-inline-import replaces these imports with the text of the file. */
declare module '*.sql' {
  const script: string;
  export default script;
}
