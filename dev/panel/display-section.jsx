// The dev panel's section for text size, notch and keyboard. A change restarts the app.

const FONT_SCALES = [1, 1.3, 1.5, 2]

/** `query` holds the parameters of `simulate_display`. */
export const DisplaySection = ({ query, on_change }) => {
  const render_switch = (name) => (
    <input
      type='checkbox'
      checked={query[name] === 'on'}
      onChange={({ target }) => on_change({ ...query, [name]: target.checked ? 'on' : 'off' })}
    />
  )

  return (
    <fieldset>
      <legend>Display</legend>
      <label>
        Text size
        <select value={query.font_scale ?? 1} onChange={({ target }) => on_change({ ...query, font_scale: target.value })}>
          {FONT_SCALES.map((font_scale) => <option key={font_scale} value={font_scale}>{`${font_scale * 100}%`}</option>)}
        </select>
      </label>
      <label>Notch and home bar {render_switch('notch')}</label>
      <label>On-screen keyboard {render_switch('keyboard')}</label>
    </fieldset>
  )
}
