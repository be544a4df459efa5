/// <reference types="expo/types" />

declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*/generated/manifest.json' {
  const manifest: { contentHash: string; isStandIn?: boolean };
  export default manifest;
}
