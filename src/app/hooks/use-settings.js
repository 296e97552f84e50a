import { useCommand } from './use-command.js'
import { useRecord } from './use-storage.js'

/** Returns the settings record, and a function that stores changed fields and reports a failed write. */
export const useSettings = () => {
  const run_command = useCommand()
  return { settings: useRecord('settings'), update_settings: (fields) => run_command(({ storage }) => storage.settings.patch(fields)) }
}
