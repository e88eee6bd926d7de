import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { countCharacters } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

/** The counter appears once this share of the limit is used. */
const COUNTER_THRESHOLD = 0.8;

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
  /** Shows a counter near this length. Longer text is kept, for validation to report. */
  characterLimit?: number;
  countedText?: string;
}

interface TextFieldProps extends TextInputProps, FieldMessageProps {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A control at the end of the frame, such as an `IconButton`. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled, framed input with its error and counter. `countedText` defaults to `value`. */
export function TextField({
  error,
  hint,
  characterLimit,
  countedText,
  isLabelHidden = false,
  icon,
  trailing,
  containerStyle,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {inputProps.label}
        </Text>
      )}
      <View style={[styles.frame, error ? styles.invalid : isFocused && styles.focused]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !trailing && styles.lastInput, style]}
        />
        {trailing}
      </View>
      <FieldMessage
        error={error}
        hint={hint}
        characterLimit={characterLimit}
        countedText={countedText ?? inputProps.value}
      />
    </View>
  );
}

/** The error, hint and counter line of a `TextField`, for use under a bare `TextInput`. */
export function FieldMessage({
  error,
  hint,
  characterLimit = Infinity,
  countedText = '',
}: FieldMessageProps): ReactNode {
  const styles = useStyles();
  const characterCount = countCharacters(countedText);
  const hasCounter = characterCount >= characterLimit * COUNTER_THRESHOLD;
  if (!error && !hint && !hasCounter) return null;

  return (
    <View style={styles.messageLine}>
      {!!error && <Icon name="alert-circle" size={16} color="danger" />}
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={error ? 'danger' : 'textSecondary'}
        style={styles.message}
      >
        {error || hint}
      </Text>
      {hasCounter && (
        <Text
          variant="caption"
          color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
          isTabular
        >
          {`${characterCount.toLocaleString()}/${characterLimit.toLocaleString()}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingTop: spacing.md, paddingBottom: spacing.md },
  lastInput: { paddingRight: 14 },
  messageLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
}));
