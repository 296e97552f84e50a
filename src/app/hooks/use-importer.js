import { useSelector } from 'react-redux'

import { useAppContext } from './use-app-context.js'

export const useImporter = () => useAppContext().importer

/** Returns one field of the importer's state (see import-state.js). */
export const useImportField = (field_name) => useSelector((state) => state.import[field_name])
