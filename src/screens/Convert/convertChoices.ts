import type { OutputFormat } from '../../types/job';
import type { ConvertChoices } from '../../types/settings';

export interface ChoicesProps {
  choices: ConvertChoices;
  onChange: (update: (choices: ConvertChoices) => ConvertChoices) => void;
}

/** Returns the update that removes `removedOutputs` and adds `addedOutputs`. */
export function replaceOutputs(
  removedOutputs: readonly OutputFormat[],
  addedOutputs: readonly OutputFormat[],
): (choices: ConvertChoices) => ConvertChoices {
  return (choices) => ({
    ...choices,
    outputs: [
      ...choices.outputs.filter((output) => !removedOutputs.includes(output)),
      ...addedOutputs,
    ],
  });
}

/** Returns the `ChoiceRow` props of a checkbox for `output`. */
export function bindOutput(
  { choices, onChange }: ChoicesProps,
  output: OutputFormat,
): { control: 'checkbox'; isChecked: boolean; onChange: (isChecked: boolean) => void } {
  return {
    control: 'checkbox',
    isChecked: choices.outputs.includes(output),
    onChange: (isChecked) => onChange(replaceOutputs([output], isChecked ? [output] : [])),
  };
}

/** Returns the `ChoiceRow` props of a switch for `option`. */
export function bindOption(
  { choices, onChange }: ChoicesProps,
  option: Exclude<keyof ConvertChoices, 'outputs'>,
): { control: 'switch'; isChecked: boolean; onChange: (isChecked: boolean) => void } {
  return {
    control: 'switch',
    isChecked: choices[option],
    onChange: (isChecked) => onChange((current) => ({ ...current, [option]: isChecked })),
  };
}
