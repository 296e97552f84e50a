// Finds layout defects on the active screen. It runs in the page, so it refers to nothing outside itself.

/** Returns a description of each small, clipped or overflowing element, and of each word that is split across lines. */
export const list_layout_problems = ({ touch_target_pt }) => {
  const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem']
    .map((role) => `[role=${role}]`).concat('input', 'textarea', 'select').join()
  // A longer word cannot fit on a small phone at 200%.
  const WORD_PATTERN = /(?<!\S)[A-Za-z\d]{2,10}\b/g
  const TOLERANCE_PX = 1
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body
  const problems = []

  const list_ancestors = (element) => element === document.body ? [] : [element.parentElement, ...list_ancestors(element.parentElement)]
  const is_scroll_view = (element) => getComputedStyle(element).overflowY === 'auto'
  const report_problem = (element, text) => problems.push(`"${(element.ariaLabel ?? element.textContent).slice(0, 40)}" ${text}`)

  const check_bounds = (element) => {
    const box = element.getBoundingClientRect()
    const ancestors = list_ancestors(element)
    const scroll_view = ancestors.find(is_scroll_view)
    const bounds = (scroll_view ?? root).getBoundingClientRect()
    const is_outside = (start, end) => box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX
    if (is_outside('left', 'right')) report_problem(element, 'overflows horizontally')
    if (scroll_view ? bounds.height < touch_target_pt : is_outside('top', 'bottom')) report_problem(element, 'is clipped vertically')
  }

  const check_control = (element) => {
    const { width, height } = element.getBoundingClientRect()
    if (Math.min(width, height) < touch_target_pt - 0.5) report_problem(element, `is only ${Math.round(width)} x ${Math.round(height)}`)
    check_bounds(element)
  }

  const check_text = (node) => {
    check_bounds(node.parentElement)
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) report_problem(node.parentElement, `splits "${word}"`)
    }
  }

  // A backdrop, named "Dismiss", extends past the window.
  for (const element of root.querySelectorAll(':not([inert], [inert] *, option, script, [aria-label=Dismiss])')) {
    if (element.matches(CONTROL_SELECTOR)) check_control(element)
    for (const node of element.childNodes) if (node.nodeType === Node.TEXT_NODE) check_text(node)
  }
  return problems
}
