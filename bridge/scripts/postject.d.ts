// The package ships no types.
declare module 'postject' {
  export function inject(
    executablePath: string,
    resourceName: string,
    resourceData: Buffer,
    options: { sentinelFuse: string; machoSegmentName: string },
  ): Promise<void>;
}
