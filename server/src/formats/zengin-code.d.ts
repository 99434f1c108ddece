declare module 'zengin-code' {
  interface Office {
    kana: string;
  }
  const banksByCode: Partial<
    Record<string, Office & { branches: Partial<Record<string, Office>> }>
  >;
  export default banksByCode;
}
