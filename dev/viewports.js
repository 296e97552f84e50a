// The screen sizes that every layout supports.

export const VIEWPORTS = {
  phone: { label: 'Phone', width: 390, height: 844 },
  small_phone: { label: 'Small phone', width: 320, height: 568 },
  phone_landscape: { label: 'Phone, landscape', width: 844, height: 390 },
  tablet: { label: 'Tablet', width: 820, height: 1180 },
  tablet_landscape: { label: 'Tablet, landscape', width: 1180, height: 820 }
}
