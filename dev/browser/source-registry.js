// Gives picked and dropped `File` objects the opaque URIs of a `Source`.

import { ServiceError } from '#app/services.js'

export const create_source_registry = () => {
  // The content of a URI is a `File`, or the child sources of a directory.
  const content_by_uri = new Map()

  const register_source = ({ name, content }) => {
    const uri = `source:${crypto.randomUUID()}`
    const is_directory = Array.isArray(content)
    content_by_uri.set(uri, content)
    return { uri, name, size_bytes: is_directory ? null : content.size, is_directory }
  }

  const get_content = (uri) => {
    if (!content_by_uri.has(uri)) throw new ServiceError({ code: 'not_found', message: `Source ${uri} is unknown or was released` })
    return content_by_uri.get(uri)
  }

  /** Returns the top-level sources of `files`, rebuilding directories from `webkitRelativePath`. */
  const register_files = (files) => {
    const children_by_directory = new Map([['', []]])
    const get_children = (segments) => {
      const directory_path = segments.join('/')
      if (!children_by_directory.has(directory_path)) {
        const content = []
        children_by_directory.set(directory_path, content)
        get_children(segments.slice(0, -1)).push(register_source({ name: segments.at(-1), content }))
      }
      return children_by_directory.get(directory_path)
    }
    for (const file of files) {
      const directory = file.webkitRelativePath.split('/').slice(0, -1)
      get_children(directory).push(register_source({ name: file.name, content: file }))
    }
    return children_by_directory.get('')
  }

  const release_sources = (sources) => {
    for (const { uri } of sources) {
      if (Array.isArray(content_by_uri.get(uri))) release_sources(content_by_uri.get(uri))
      content_by_uri.delete(uri)
    }
  }

  return { get_content, register_files, release_sources }
}
