import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useDevice, type HapticFeedback } from '../../../services/device';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CodeScanner } from '../../camera/CodeScanner';
import { ActionBar, Button, FocusedStatusBar, ListCell, Notice } from '../../shared';
import { ManualCodeSheet } from './ManualCodeSheet';
import { PackageRow, type PackageEntry } from './PackageRow';
import { ScanProgress } from './ScanProgress';

export interface ScanNotice {
  tone: 'success' | 'info' | 'warning' | 'danger';
  title: string;
  message: string;
}

const TONE_HAPTICS: Record<ScanNotice['tone'], HapticFeedback> = {
  success: 'success',
  info: 'selection',
  warning: 'warning',
  danger: 'error',
};

interface PackageScannerProps {
  title: string;
  /** Whose packages these are. */
  subtitle: string;
  entries: PackageEntry[];
  /** Saves a scanned or typed code, and resolves to what the driver is told about it. */
  onCode: (code: string) => Promise<ScanNotice>;
}

/** A whole screen: the live camera above the list of packages. */
export function PackageScanner({ title, subtitle, entries, onCode }: PackageScannerProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const getErrorMessage = useErrorMessage();
  const listRef = useRef<FlashListRef<PackageEntry>>(null);
  const [notice, setNotice] = useState<ScanNotice>();
  const [isTyping, setIsTyping] = useState(false);

  async function handleCode(code: string): Promise<void> {
    const newNotice = await onCode(code).catch((error: unknown): ScanNotice => ({
      tone: 'danger',
      title: t('scanner.notSaved'),
      message: getErrorMessage(error),
    }));
    setNotice(newNotice);
    playHaptic(TONE_HAPTICS[newNotice.tone]);
    AccessibilityInfo.announceForAccessibility(`${newNotice.title}. ${newNotice.message}`);
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar onDarkBackground />
      <CodeScanner title={title} isActive={!isTyping} onScan={handleCode} onClose={navigation.goBack} />
      <View style={styles.panel}>
        <FlashList
          ref={listRef}
          // The rows hold no control, so a keyboard can scroll the list only if the list itself takes focus.
          tabIndex={0}
          data={entries}
          CellRendererComponent={ListCell}
          keyExtractor={(entry) => entry.key}
          renderItem={({ item }) => <PackageRow entry={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {notice && <Notice {...notice} />}
              <ScanProgress entries={entries} subtitle={subtitle} />
            </View>
          }
        />
        <ActionBar>
          <Button
            label={t('scanner.typeCode')}
            icon="keyboard-outline"
            variant="outlined"
            onPress={() => setIsTyping(true)}
          />
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
        </ActionBar>
      </View>
      {isTyping && <ManualCodeSheet onSubmit={handleCode} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  list: { padding: spacing.lg },
  listHeader: { gap: spacing.md, paddingBottom: spacing.sm },
}));
