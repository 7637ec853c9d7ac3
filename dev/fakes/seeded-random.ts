export interface Random {
  /** Returns a uniform value in [0, 1). */
  getFraction: () => number
  /** Returns a uniform integer from `min` through `max`. */
  getInteger: (min: number, max: number) => number
  /** Returns an approximately normal value with mean 0 and deviation 1, within ±3. */
  getNormal: () => number
  getUuid: () => string
}

/** The 32-bit finalizer of MurmurHash3: inputs that differ by one bit give unrelated outputs. */
function mixBits(input: number): number {
  const first = Math.imul(input ^ (input >>> 16), 0x85EBCA6B)
  const second = Math.imul(first ^ (first >>> 13), 0xC2B2AE35)
  return (second ^ (second >>> 16)) >>> 0
}

/** Creates a generator whose sequence depends only on `keyParts`. */
export function createRandom(...keyParts: (string | number)[]): Random {
  let state = [...keyParts.join('/')].reduce((hash, character) => mixBits(hash + character.charCodeAt(0)), 0)

  function getFraction(): number {
    state += 0x9E3779B9
    return mixBits(state) / 2 ** 32
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1))
  }

  return {
    getFraction,
    getInteger,
    getNormal: () => 2 * (getFraction() + getFraction() + getFraction() - 1.5),
    getUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  }
}
