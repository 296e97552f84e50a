// Loads one database and transfers its buffer. The page thereby copies no value that it does not read, as with MMKV's memory map.

import { load_database } from './item-database.js'

onmessage = ({ data: database_name }) => load_database(database_name)
  .then((contents) => postMessage(contents, [contents.snapshot.bytes.buffer]))
  .catch(reportError)
