import { TextInput, type TextInputProps } from 'react-native-paper';

import { createStylesHook, radii, textStyles, useColors } from '@/shared/theme';

import { AppText } from './AppText';
import { Column } from './Stack';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode'> {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        outlineColor={colors.border}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        style={[styles.input, style]}
      />
      {errorMessage !== undefined ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { fontSize: textStyles.body.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: radii.control }
}));
