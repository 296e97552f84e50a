// `ShareSheet` for browsers: sharing is a download.

const share_file = async ({ file_name, mime_type, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mime_type }))
  Object.assign(document.createElement('a'), { href, download: file_name }).click()
}

export const share_sheet = {
  share_file,
  share_text: ({ text }) => share_file({ file_name: 'flyleaf-note.txt', mime_type: 'text/plain', text })
}
