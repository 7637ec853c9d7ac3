import type { TemperatureUnit } from '@contracts/records'
import { SESSION_LIMITS } from '@contracts/records'

export const DEFAULT_TEMP_F = 174

/** A whole °F is finer than a whole °C, so a value entered in °C converts back unchanged. */
export function convertToFahrenheit(degrees: number, unit: TemperatureUnit): number {
  return unit === 'F' ? degrees : Math.round(degrees * 9 / 5 + 32)
}

export function convertFromFahrenheit(tempF: number, unit: TemperatureUnit): number {
  return unit === 'F' ? tempF : Math.round((tempF - 32) * 5 / 9)
}

export function getTemperatureRange(unit: TemperatureUnit): { min: number, max: number } {
  return {
    min: convertFromFahrenheit(SESSION_LIMITS.tempF.min, unit),
    max: convertFromFahrenheit(SESSION_LIMITS.tempF.max, unit),
  }
}
