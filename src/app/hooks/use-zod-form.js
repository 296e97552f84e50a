// A Formik form whose rules are a zod schema.

import { useFormik } from 'formik'
import { useRef } from 'react'

/**
 * Returns the Formik `form`, `get_field_props(name)` for a `TextField`, and `submit_form`,
 * which passes the output of `schema` to `on_submit` or else focuses the first invalid field.
 */
export const useZodForm = ({ schema, initial_values, on_submit }) => {
  const inputs_ref = useRef({})
  const list_issues = (values) => schema.safeParse(values).error?.issues ?? []

  const form = useFormik({
    initialValues: initial_values,
    validate: (values) => Object.fromEntries(list_issues(values).map((issue) => [issue.path[0], issue.message])),
    onSubmit: (values) => on_submit(schema.parse(values))
  })

  const get_field_props = (name) => ({
    ref: (input) => { inputs_ref.current[name] = input },
    value: form.values[name],
    error: form.touched[name] ? form.errors[name] : undefined,
    on_change: (value) => form.setFieldValue(name, value),
    on_blur: () => form.setFieldTouched(name)
  })

  const submit_form = () => {
    inputs_ref.current[list_issues(form.values)[0]?.path[0]]?.focus()
    return form.submitForm()
  }

  return { form, get_field_props, submit_form }
}
