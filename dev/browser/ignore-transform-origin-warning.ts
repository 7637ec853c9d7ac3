/**
 * react-native-circular-progress always sets an SVG origin, which react-native-svg passes to the DOM as
 * `transform-origin`. React applies the attribute but logs an error about its spelling, in a browser only.
 */
export function ignoreTransformOriginWarning(): void {
  const logError = console.error
  console.error = (...parts: unknown[]) => {
    if (!(String(parts[0]).startsWith('Invalid DOM property') && parts[1] === 'transform-origin'))
      logError(...parts)
  }
}
