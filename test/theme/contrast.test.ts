import { darkTheme, lightTheme } from '@/theme'

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.slice(1).match(/../g).map((pair) => {
    const channel = Number.parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([['light', lightTheme], ['dark', darkTheme]])('%s theme', (_name, { colors, tints }) => {
  const tones = Object.keys(tints)

  it.each(['text', ...tones].flatMap(color => ['background', 'card', 'control'].map(surface => [color, surface])))('has %s text at 4.5:1 on %s', (color, surface) => {
    expect(getContrastRatio(colors[color], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })

  it.each(tones)('has %s text at 4.5:1 on its tint', (tone) => {
    expect(getContrastRatio(colors[tone], tints[tone])).toBeGreaterThanOrEqual(4.5)
  })

  it('has inverse text at 4.5:1 on the primary button', () => {
    expect(getContrastRatio(colors.inverse, colors.text)).toBeGreaterThanOrEqual(4.5)
  })

  it('has control outlines at 3:1 on a card', () => {
    expect(getContrastRatio(colors.borderStrong, colors.card)).toBeGreaterThanOrEqual(3)
  })
})
