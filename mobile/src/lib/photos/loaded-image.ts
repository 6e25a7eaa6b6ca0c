export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

export interface LoadedImage {
  source: ImageSource;
  release?: () => void;
}
