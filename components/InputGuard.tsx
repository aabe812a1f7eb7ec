import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export const INPUT_GUARD_MS = 300;

interface InputGuardProps extends ViewProps {
  /** Identifies the current card. */
  resetKey: string | number;
}

/** Ignores touches for 300 ms after mount and after `resetKey` changes, so a double tap cannot answer the next card. */
export function InputGuard({ resetKey, style, ...props }: InputGuardProps) {
  const [guard, setGuard] = useState({ resetKey, isActive: true });
  if (guard.resetKey !== resetKey) setGuard({ resetKey, isActive: true });

  useEffect(() => {
    const timer = setTimeout(() => setGuard({ resetKey, isActive: false }), INPUT_GUARD_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  // collapsable={false}: otherwise the native view is flattened and recreated when pointerEvents changes.
  return <View collapsable={false} style={[style, guard.isActive && { pointerEvents: 'none' }]} {...props} />;
}
