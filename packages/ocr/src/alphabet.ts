/** What the recogniser can write, in the order of its classes. Class 0, the blank, comes before these. */
export const ALPHABET =
  ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz<#&\'"()*+,-./:ÉËÓÜàáäèéìíòóúüāēīōū'
