import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addCodes, CODE_SEPARATOR, splitCodes, type CodeListProblem } from '../../domain/codeList';
import { spacing } from '../../theme';
import { ScannerModal } from '../camera/ScannerModal';
import { ActionBar, Button, IconButton, joinParts, Pill, PillRow, SectionTitle, TextField } from '../shared';

/** `typedText` is part of the value so that the form knows about a code that has not been added yet. */
type PackageCodes = { codes: string[]; typedText: string };

type PackageCodesFieldProps = { value: PackageCodes; onChange(value: PackageCodes): void; error?: string };

export function PackageCodesField({ value, onChange, error }: PackageCodesFieldProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const [problem, setProblem] = useState<CodeListProblem>();
  const [isScanning, setIsScanning] = useState(false);
  const problemMessage = problem && t(`codes.problem.${problem}`);

  function addTypedCodes(typedText: string): void {
    const result = addCodes(value.codes, splitCodes(typedText));
    setProblem(result.problem);
    // Refused text stays in the field, where it can be corrected.
    onChange({ codes: result.codes, typedText: result.problem && result.problem !== 'duplicate' ? typedText : '' });
  }

  function editText(typedText: string): void {
    if (CODE_SEPARATOR.test(typedText)) return addTypedCodes(typedText);
    setProblem(undefined);
    onChange({ ...value, typedText });
  }

  function addScannedCode(code: string): void {
    const result = addCodes(value.codes, [code.trim()]);
    setProblem(result.problem);
    onChange({ ...value, codes: result.codes });
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('codes.title')} />
      {value.codes.length > 0 && (
        <PillRow wrap>
          {value.codes.map((code) => (
            <Pill
              key={code}
              label={code}
              trailingIcon="close"
              accessibilityLabel={t('common:actions.removeItem', { name: code })}
              onPress={() => onChange({ ...value, codes: value.codes.filter((listedCode) => listedCode !== code) })}
            />
          ))}
        </PillRow>
      )}
      <TextField
        label={t('codes.label')}
        placeholder={t('codes.placeholder')}
        value={value.typedText}
        onChangeText={editText}
        error={error ?? problemMessage}
        autoCapitalize="characters"
        autoCorrect={false}
        // A single-line input would join a pasted column of codes into one.
        multiline
        numberOfLines={1}
        style={styles.input}
        trailing={
          <>
            {value.typedText !== '' && (
              <IconButton icon="plus" label={t('codes.add')} onPress={() => addTypedCodes(value.typedText)} />
            )}
            <IconButton icon="barcode-scan" label={t('codes.scan')} onPress={() => setIsScanning(true)} />
          </>
        }
      />
      {isScanning && (
        <ScannerModal
          title={t('codes.scan')}
          onScan={addScannedCode}
          onClose={() => setIsScanning(false)}
          footer={
            <ActionBar
              hint={
                problemMessage ??
                joinParts(t('common:counts.packages', { count: value.codes.length }), value.codes.at(-1))
              }
            >
              <Button label={t('common:actions.done')} onPress={() => setIsScanning(false)} />
            </ActionBar>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  input: { minHeight: 0 },
});
