export const MAX_FRAME_BYTES = 16 * 1024;
export const MAX_FRAMES_PER_SECOND = 10_000;
export const MAX_READY_CLIENT_COUNT = 16;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS = 4;
/** Replies accumulate in memory while a client sends without reading. */
export const MAX_UNSENT_BYTES = 256 * 1024;
/** In code points. A longer name is truncated. */
export const MAX_CLIENT_NAME_LENGTH = 64;
