export function SetlistSettings() {
  return null;
}
