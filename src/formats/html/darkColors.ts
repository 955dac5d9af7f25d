import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import type { CssDeclaration } from './cssDeclarations';

extend([namesPlugin]);

/** The contrast of this HSL lightness with the dark card is above 4.5:1 for every hue. */
const MIN_LIGHTNESS = 78;
const MAX_LIGHTNESS = 93;
const MIN_WHITE_BRIGHTNESS = 0.98;
const NO_BACKGROUND = /^(?:none|transparent|inherit|initial|unset)$/i;

/** Keeps the hue, because replies are often distinguished only by their colour. */
function lightenColor(color: string): string {
  const { h, s, l } = colord(color).toHsl();
  return colord({ h, s, l: Math.max(l, MIN_LIGHTNESS, MAX_LIGHTNESS - l) }).toHex();
}

/**
 * Prepares a body for dark mode. Its text colours and white backgrounds become CSS variables that
 * fall back to the original, so one sanitized body serves both schemes.
 */
export class DarkColorMap {
  private readonly variablesByColor = new Map<string, string>();
  private darkDeclarations = '--background:transparent;';
  private hasOwnBackground = false;

  mapValue({ property, value }: CssDeclaration): string {
    const isBackground = /^background(?:-color|-image)?$/.test(property);
    if (property !== 'color' && !isBackground) {
      return value;
    }
    const [colorText = '', importance] = value.split('!');
    const color = colorText.trim();
    if (NO_BACKGROUND.test(color)) {
      return value;
    }
    const variable = isBackground ? this.mapBackground(color) : this.mapTextColor(color);
    return `var(${variable},${color})${importance ? `!${importance}` : ''}`;
  }

  /** Returns null for a body with backgrounds of its own, which is shown as designed, on white. */
  getDarkDeclarations(): string | null {
    return this.hasOwnBackground ? null : this.darkDeclarations;
  }

  private mapBackground(color: string): string {
    const parsedColor = colord(color);
    this.hasOwnBackground ||=
      parsedColor.alpha() > 0 && parsedColor.brightness() < MIN_WHITE_BRIGHTNESS;
    return '--background';
  }

  private mapTextColor(color: string): string {
    let variable = this.variablesByColor.get(color);
    if (variable === undefined) {
      variable = `--text-${this.variablesByColor.size}`;
      this.variablesByColor.set(color, variable);
      // colord reads a system colour such as Word's `windowtext` as black.
      this.darkDeclarations += `${variable}:${lightenColor(color)};`;
    }
    return variable;
  }
}
