// The interfaces that an entry point implements and passes to `create_app`.
//
// A `path` is relative to the app's documents directory and uses `/`. A `uri`
// identifies a file outside it, is opaque to the app, and is only ever read.
// Every `subscribe_*` function returns a function that unsubscribes.

/**
 * A file or directory outside the app's storage.
 * @typedef {{ uri: string, name: string, size_bytes: number | null, is_directory: boolean }} Source
 */

/**
 * @typedef {object} FileSystem Rejects with a `ServiceError`: `not_found`, `no_space` or `io_error`.
 * @property {(params: { path: string, exclude_from_backup?: boolean }) => Promise<void>} create_directory Recursive and idempotent.
 * @property {(params: { path: string }) => Promise<{ name: string, size_bytes: number, is_directory: boolean }[]>} list_directory
 *   Unordered.
 * @property {(params: { path: string }) => Promise<boolean>} has_path
 * @property {(params: { path: string }) => Promise<number>} get_file_size
 * @property {(params: { path: string, offset: number, length: number }) => Promise<Uint8Array>} read_range
 *   The range must be non-empty and inside the file.
 * @property {(params: { path: string }) => Promise<string>} read_text UTF-8.
 * @property {(params: { path: string, content: Uint8Array | string }) => Promise<void>} write_file
 *   Replaces the file; the parent must exist.
 * @property {(params: { source_path: string, target_path: string }) => Promise<void>} move_path
 *   Renames a file; the target must not exist and its parent must.
 * @property {(params: { path: string }) => Promise<void>} remove_path Recursive and idempotent.
 * @property {(params: { uri: string }) => Promise<Source[]>} list_source_directory Unordered.
 * @property {(params: {
 *   uri: string, path: string, on_progress?: (copied_bytes: number) => void, signal?: AbortSignal
 * }) => Promise<void>} copy_source
 *   Progress and abort are best effort; a failure can leave a partial file.
 * @property {(params: { url: string, path: string, max_bytes: number, signal: AbortSignal }) => Promise<void>} download_file
 *   Also rejects with `download_failed`, `too_large` or `aborted`; a failure can leave a partial file.
 * @property {() => Promise<number>} get_free_bytes
 * @property {(params: { path: string }) => Promise<string>} get_file_url
 *   A URL that `Image` and `audio_player` can load. For a missing file, either this call or the load fails.
 */

/**
 * @typedef {object} AudioPlayer Plays a queue of stored files in order. The caller awaits each command before the next.
 * @property {(params: Queue & { track_index: number, offset_ms: number, now_playing: NowPlaying }) => Promise<void>} load_queue
 *   Replaces the queue, paused.
 * @property {() => Promise<void>} clear_queue Closes the files and clears the lock screen.
 * @property {(params: { track_index: number, offset_ms: number }) => Promise<void>} seek_to
 *   Stays playing or paused. It can resolve before the seek completes.
 * @property {() => Promise<void>} start_playback Has no effect at the end of the queue.
 * @property {() => Promise<void>} pause_playback
 * @property {(params: { speed: number }) => Promise<void>} set_speed Holds for every track of the queue.
 * @property {(params: { volume: number }) => Promise<void>} set_volume From 0 to 1.
 * @property {(now_playing: NowPlaying) => Promise<void>} set_now_playing
 * @property {(params: { back_sec: number, forward_sec: number }) => Promise<void>} set_skip_intervals
 *   Labels the lock screen's skip buttons.
 * @property {(listener: (event: AudioEvent) => void) => Function} subscribe_events
 *
 * @typedef {{ queue_id: string, paths: string[], durations_ms: number[], estimated_paths: string[] }} Queue
 *   `durations_ms` is a hint for an engine that has to estimate them; `estimated_paths` are the files without a seek table.
 *
 * @typedef {{ track_index: number, title: string, artist: string, album: string, artwork_path: string | null }} NowPlaying
 *
 * @typedef {object} AudioEvent Events can be late, and can report a location from before a load or seek. By `type`:
 * - `progress` `{ queue_id, track_index, offset_ms }`: about every second while audio plays, also in the background.
 * - `track_ended` `{ queue_id, track_index, offset_ms }`: the track played to its end, and the next one follows by itself.
 * - `error` `{ queue_id, code }`: `not_found` or `unplayable`.
 * - `remote_command` `{ command }`: `play`, `pause`, `toggle`, `stop`, `skip_back`, `skip_forward`, `previous` or `next`.
 *   It changes nothing by itself.
 * - `system_pause`: the system has paused playback, as when headphones are disconnected.
 * - `interruption_began`, `interruption_ended` `{ should_resume }`: a call, or a short sound of another app.
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(params: { name: string }) => Promise<KeyValueInstance>} open_instance
 *
 * @typedef {object} KeyValueInstance Synchronous. A write can fail silently, so callers read it back.
 * @property {string[]} initial_keys The keys present when the instance was opened.
 * @property {(key: string) => string | null} get_item
 * @property {(key: string, value: string) => void} set_item
 * @property {(key: string) => void} remove_item
 */

/**
 * @typedef {object} DocumentPicker A cancelled picker resolves with `[]`.
 * @property {(params: { kind: 'audio' | 'export' }) => Promise<Source[]>} pick_files
 *   `audio` allows several audio and ZIP files; `export` allows one JSON file.
 * @property {() => Promise<Source[]>} pick_directory
 * @property {(params: { sources: Source[] }) => Promise<void>} release_sources Ends access to picked or incoming sources.
 */

/**
 * @typedef {object} ArchiveExtractor Rejects with a `ServiceError`: `corrupt_archive`, `no_space` or `aborted`. Calls never overlap.
 * An archive is given either by `path`, or by a `uri` for which `can_read_source` is true.
 * @property {(params: { uri: string }) => Promise<boolean>} can_read_source False when the archive must first be copied to a `path`.
 * @property {(params: { path?: string, uri?: string, max_count?: number }) => Promise<ArchiveEntry[]>} list_entries
 *   May stop once it has more than `max_count` entries.
 * @property {(params: {
 *   path?: string, uri?: string, entry_names: string[], output_directory: string,
 *   on_progress?: (fraction: number) => void, signal?: AbortSignal
 * }) => Promise<void>} extract_entries
 *   Writes each entry to `output_directory/name`, where a backslash may become a separator.
 *   A symbolic link is skipped, and a failure leaves partial output.
 *
 * @typedef {{ name: string, size_bytes: number, is_directory: boolean, is_encrypted: boolean }} ArchiveEntry
 */

/**
 * @typedef {object} ImagePicker
 * @property {() => Promise<{ uri: string } | null>} pick_image Resolves with null when cancelled.
 */

/**
 * @typedef {object} ImageResizer
 * @property {(params: { bytes: Uint8Array, max_edges_px: number[] }) => Promise<Uint8Array[] | null>} resize_image
 *   One JPEG per entry of `max_edges_px`, never enlarged; null when `bytes` is not a decodable image.
 */

/**
 * @typedef {object} ShareSheet Resolves also when the user dismisses the sheet.
 * @property {(params: { file_name: string, mime_type: string, text: string }) => Promise<void>} share_file
 * @property {(params: { text: string }) => Promise<void>} share_text
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<boolean>} is_online
 * @property {(listener: (is_online: boolean) => void) => Function} subscribe_connectivity
 */

/**
 * @typedef {object} DeviceInfo
 * @property {() => Promise<string>} get_device_id
 */

/**
 * @typedef {object} AppLifecycle
 * @property {(listener: (is_foreground: boolean) => void) => Function} subscribe_foreground Reports changes only.
 * @property {(listener: () => boolean) => Function} subscribe_back_press
 *   The newest listener runs first and returns true to consume the press.
 */

/**
 * @typedef {object} UrlHandler
 * @property {(params: { url: string }) => Promise<void>} open_url
 * @property {(listener: (sources: Source[]) => void) => Function} subscribe_incoming_files Includes the file that launched the app.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} get_time_ms Unix time, which the user can change.
 * @property {() => number} get_monotonic_ms Never decreases within a process.
 */

/** A service failure with a platform-independent `code`. */
export class ServiceError extends Error {
  constructor ({ code, message, cause }) {
    super(message, { cause })
    this.name = 'ServiceError'
    this.code = code
  }
}

/** Wraps each function of `service` so that it rejects with a `ServiceError` whose code is `get_error_code(error)`. */
export const translate_errors = ({ service, get_error_code }) => Object.fromEntries(Object.entries(service).map(([name, run_operation]) => [
  name,
  async (params) => {
    try {
      return await run_operation(params)
    } catch (cause) {
      if (cause instanceof ServiceError) throw cause
      throw new ServiceError({ code: get_error_code(cause), message: `${name} failed: ${cause.message}`, cause })
    }
  }
]))
