import { SIGN_IN_CODE_LENGTH } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { colors, radii } from '@/constants/theme';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

/** One transparent input over six cells, so that pasting and one-time-code autofill work. */
export function CodeInput({ code, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, index === code.length && styles.currentCell]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  currentCell: { borderColor: colors.primary },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The text is too small
  // for a tap to move the caret into it.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    fontSize: 1,
    color: colors.surfaceRaised,
  },
});
