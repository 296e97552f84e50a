// The user and the system around the browser stand-ins, as the contracts' subjects describe them.

const create_files = (content_by_path) => Object.entries(content_by_path).map(([path, content]) =>
  Object.defineProperty(new File([content], path.split('/').at(-1)), 'webkitRelativePath', { value: path.includes('/') ? path : '' }))

const decode_image = async (bytes) => {
  const bitmap = await createImageBitmap(new Blob([bytes]))
  const canvas_context = new OffscreenCanvas(1, 1).getContext('2d')
  canvas_context.drawImage(bitmap, 0, 0)
  return { width: bitmap.width, height: bitmap.height, first_pixel: [...canvas_context.getImageData(0, 0, 1, 1).data.subarray(0, 3)] }
}

export const create_device = ({ document_picker, open_files }) => {
  const opened_urls = []
  let selection = null
  let download_link = null
  const select_documents = (content_by_path) => { selection = content_by_path }

  window.open = (url) => { opened_urls.push(url) }
  HTMLAnchorElement.prototype.click = function () { download_link = this }
  HTMLInputElement.prototype.click = function () {
    Object.defineProperty(this, 'files', { value: create_files(selection ?? {}) })
    this.dispatchEvent(new Event(selection === null ? 'cancel' : 'change'))
  }

  return {
    decode_image,
    select_documents,
    server_url: location.origin,
    select_image: (content) => select_documents(content && { 'photo.jpg': content }),
    create_source_directory: async (content_by_path) => {
      select_documents(content_by_path)
      return (await document_picker.pick_directory())[0]
    },
    open_with_app: (content_by_name) => open_files(create_files(content_by_name)),
    list_opened_urls: () => opened_urls,
    read_shared_item: async () => {
      const response = await fetch(download_link.href)
      return { file_name: download_link.download, text: new TextDecoder('utf-8', { ignoreBOM: true }).decode(await response.arrayBuffer()) }
    }
  }
}
