export const extend_subject = () => ({
  read_now_playing: () => {
    const { metadata } = navigator.mediaSession
    return metadata && { title: metadata.title, artist: metadata.artist, album: metadata.album, has_artwork: metadata.artwork.length > 0 }
  }
})
