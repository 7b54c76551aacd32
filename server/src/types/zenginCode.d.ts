declare module 'zengin-code' {
  export interface ZenginEntry {
    code: string;
    name: string;
    kana: string;
  }

  export interface ZenginBank extends ZenginEntry {
    branches: Record<string, ZenginEntry>;
  }

  const banksByCode: Record<string, ZenginBank>;
  export default banksByCode;
}
