/** False for blank text and for decoration such as `-----` or a Markdown code fence. */
export function hasContent(text: string): boolean {
  return /[^\s`~=_*#|,;:"-]/.test(text);
}

/** Returns `cell` trimmed, or an empty string when it holds only a placeholder dash. */
export function removePlaceholder(cell: string): string {
  return cell.trim().replace(/^[-–—]+$/, '');
}
