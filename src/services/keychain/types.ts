/** Holds one secret, which never leaves the device. A storage failure rejects. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export type OpenKeychain = (name: string) => Keychain;
