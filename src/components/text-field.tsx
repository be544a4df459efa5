import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';

// `value` and `maxLength` interrupt pinyin composition on iOS, so the input is uncontrolled.
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'defaultValue'> {
  /** The initial text, then what `onChangeText` reports. To replace it, change the `key` too. */
  text?: string;
  label: string;
  /** Leaves `label` to screen readers, where a heading or the placeholder names the field. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * React Native resets an input to `defaultValue` when its text attributes change (see
 * `updateStateIfNeeded` in BaseTextInputShadowNode.h), so the result follows `text` only then.
 */
function useDefaultValue(text: string | undefined): string | undefined {
  const styleKey = `${useTheme().colors.text} ${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text });
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text });
  return snapshot.text;
}

export function TextField({
  text,
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const defaultValue = useDefaultValue(text);
  const borderColor = error === undefined ? colors.border : colors.error;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          defaultValue={defaultValue}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minTouchTarget,
    paddingLeft: 0,
    paddingRight: 14,
    paddingVertical: spacing.sm,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
