// A Formik form whose rules are a zod schema.

import { useFormik } from 'formik'

const collect_errors = (result) => Object.fromEntries((result.error?.issues ?? []).map((issue) => [issue.path[0], issue.message]))

/** Returns the Formik `form`, and `get_field_props(name)` for a `TextField`. `on_submit` receives the output of `schema`. */
export const useZodForm = ({ schema, initial_values, on_submit }) => {
  const form = useFormik({
    initialValues: initial_values,
    validate: (values) => collect_errors(schema.safeParse(values)),
    onSubmit: (values) => on_submit(schema.parse(values))
  })

  const get_field_props = (name) => ({
    value: form.values[name],
    error: form.touched[name] ? form.errors[name] : undefined,
    on_change: (value) => form.setFieldValue(name, value),
    on_blur: () => form.setFieldTouched(name)
  })

  return { form, get_field_props }
}
