export interface PhotoStore {
  /** Copies a temporary photo into the store. */
  keep(uri: string, name: string): Promise<void>;
  /** An address that an image can show, or null when the photo is gone. */
  uriOf(name: string): Promise<string | null>;
  /** Does nothing when the photo is already gone. */
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** Deletes a temporary copy made by the camera, the picker or `preparePhoto`. Never throws. */
  discard(uri: string): void;
}
