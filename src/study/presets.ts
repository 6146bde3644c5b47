export type { Preset } from './records/recordSchemas';

const MAX_NAME_LENGTH = 40;

/** Returns the message to show for an invalid preset `name`, or null if it is valid. */
export function getPresetNameError(name: string): string | null {
  // Spreading counts code points, so an emoji is one character.
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) {
    return 'Give the preset a name';
  }
  if (characterCount > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`;
  }
  return null;
}
