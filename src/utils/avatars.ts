import type { Tone } from '../constants/palettes';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'warning', 'highlight', 'danger'];

/** Returns the first code point of the first and the last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns a tone that is the same for equal names on every screen and device. */
export function getToneForName(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}
