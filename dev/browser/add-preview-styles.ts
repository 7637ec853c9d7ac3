const SWITCH = 'div:has(> input[role="switch"])'

/**
 * Keeps the preview as wide as a phone; the transform confines modals to that column too.
 * Also gives react-native-web's small teal switch the shape that it has on a phone.
 */
export function addPreviewStyles(): void {
  const style = document.createElement('style')
  style.textContent = `
    body { max-width: 430px; margin-inline: auto; outline: 1px solid #8884; transform: translateZ(0) }
    ${SWITCH} { width: 51px !important; height: 31px !important }
    ${SWITCH} > div:nth-child(1) { height: 100% !important; border-radius: 16px !important }
    ${SWITCH} > div:nth-child(2) { width: 27px !important; height: 27px !important; top: 2px !important; inset-inline-start: 2px !important; margin: 0 !important; background: #fff !important }
    ${SWITCH}:has(:checked) > div:nth-child(2) { inset-inline-start: 22px !important }
  `
  document.head.append(style)
}
