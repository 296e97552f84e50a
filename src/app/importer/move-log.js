// Moves that can be reverted, so that a draft keeps its staged files when its commit fails.

export const create_move_log = ({ file_system }) => {
  const moves = []
  return {
    move_path: async (move) => {
      await file_system.move_path(move)
      moves.push(move)
    },
    /** Reverts the moves, the last one first, and rejects at the first failure. */
    revert_moves: async () => {
      for (const { source_path, target_path } of moves.splice(0).reverse()) {
        await file_system.move_path({ source_path: target_path, target_path: source_path })
      }
    }
  }
}
