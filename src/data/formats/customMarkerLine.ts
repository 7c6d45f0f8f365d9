import Papa from 'papaparse';
import type { CustomMarkerValues } from '../../domain/entities/customMarker';

const DELIMITER = ', ';
const PREFIX_PATTERN = /^custom:\s*/i;

/** `Custom: Acme, A1, #E04F5F, Rose`. A field with a comma or a quote is quoted as in CSV. */
export function formatCustomMarkerLine({ brandName, code, hex, name }: CustomMarkerValues): string {
  const fields = name ? [brandName, code, hex, name] : [brandName, code, hex];
  return `Custom: ${Papa.unparse([fields], { delimiter: DELIMITER })}`;
}

/** Returns the unvalidated fields, or undefined when `line` is not a custom marker line. */
export function parseCustomMarkerLine(line: string): CustomMarkerValues | undefined {
  if (!PREFIX_PATTERN.test(line)) {
    return undefined;
  }
  const { data } = Papa.parse<string[]>(line.replace(PREFIX_PATTERN, ''), { delimiter: DELIMITER });
  const [brandName = '', code = '', hex = '', ...nameParts] = data[0] ?? [];
  return { brandName, code, hex, name: nameParts.join(DELIMITER) };
}
