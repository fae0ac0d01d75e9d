import { ThemedText } from '../ui';

/** Explains why the write controls above it are disabled. Renders nothing when they are not. */
export function RestrictionNote({ restriction }) {
  if (!restriction) {
    return null;
  }

  return (
    <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
      {restriction}
    </ThemedText>
  );
}
