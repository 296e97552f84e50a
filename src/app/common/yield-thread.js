const FRAME_DURATION_MS = 17

/** Resolves after the screen has had time to paint, which long synchronous work would prevent. */
export const yield_thread = () => new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS))
