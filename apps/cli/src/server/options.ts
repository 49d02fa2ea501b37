export const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_PORT = 8080;

export interface FolderOptions {
  readonly data: string;
}

export interface ServeCommandOptions extends FolderOptions {
  readonly port: number;
  readonly host: string;
  readonly publicUrl?: string;
}
