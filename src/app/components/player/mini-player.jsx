export const MiniPlayer = () => null
