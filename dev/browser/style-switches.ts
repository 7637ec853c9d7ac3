const SWITCH = 'div:has(> input[role="switch"])'

/** react-native-web draws a small switch with a teal thumb. This gives it the shape that it has on a phone. */
export function styleSwitches(): void {
  const style = document.createElement('style')
  style.textContent = `
    ${SWITCH} { width: 51px !important; height: 31px !important }
    ${SWITCH} > div:nth-child(1) { height: 100% !important; border-radius: 16px !important }
    ${SWITCH} > div:nth-child(2) { width: 27px !important; height: 27px !important; top: 2px !important; inset-inline-start: 2px !important; margin: 0 !important; background: #fff !important }
    ${SWITCH}:has(:checked) > div:nth-child(2) { inset-inline-start: 22px !important }
  `
  document.head.append(style)
}
