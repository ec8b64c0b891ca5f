import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from './announcements';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="caption" color="textMuted">
            {' '}
            Optional
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
