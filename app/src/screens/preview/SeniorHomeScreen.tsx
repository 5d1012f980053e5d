import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PhoneFeature } from '@/api/types';
import { Column, Row } from '@/components/Stack';
import { radius, spacing } from '@/styles/metrics';
import { DisplaySettingsContext, useSeniorTheme, type DisplaySettings } from '@/styles/seniorTheme';
import type { WallClock } from '@/utils/wallClock';

import { EmergencyButton } from './EmergencyButton';
import { SeniorButton, SeniorTouchable } from './SeniorButton';
import { SeniorClock } from './SeniorClock';
import { SeniorContactGrid, type SeniorContact } from './SeniorContactGrid';
import { SeniorIcon, SeniorText } from './SeniorText';

interface Battery {
  /** Null if unknown. */
  batteryPct: number | null;
  charging: boolean;
}

export interface SeniorHomeScreenProps {
  contacts: SeniorContact[];
  note?: string;
  displaySettings: DisplaySettings;
  featuresOff: PhoneFeature[];
  clock: WallClock;
  battery: Battery;
  missedCallCount: number;
  onContactPress?: (contact: SeniorContact) => void;
  onNotePress?: () => void;
  onMissedCallsPress?: () => void;
  onDialPadPress?: () => void;
  onEmergencyPress?: () => void;
}

/** The managed phone's home screen. It fills its parent. */
export function SeniorHomeScreen({ displaySettings, ...props }: SeniorHomeScreenProps) {
  return (
    <DisplaySettingsContext value={displaySettings}>
      <HomeLayout {...props} />
    </DisplaySettingsContext>
  );
}

function HomeLayout(props: Omit<SeniorHomeScreenProps, 'displaySettings'>) {
  const { t } = useTranslation();
  const { colors, targetGap } = useSeniorTheme();
  const hasFeature = (feature: PhoneFeature) => !props.featuresOff.includes(feature);
  const contacts = props.contacts.filter((contact) => !contact.blocked);
  const note = hasFeature('reminders') ? props.note : undefined;

  return (
    <Column grow style={{ backgroundColor: colors.background }}>
      <Row justify="flex-end" style={styles.statusBar}>
        {hasFeature('batteryLevel') && <BatteryLevel battery={props.battery} />}
      </Row>
      {/* The key resets the scroll position, so that a new note is in view. */}
      <ScrollView
        key={note}
        nestedScrollEnabled
        tabIndex={0}
        contentContainerStyle={[styles.content, { gap: targetGap }]}
      >
        {hasFeature('clock') && <SeniorClock clock={props.clock} />}
        {note !== undefined && <StickyNote text={note} onPress={props.onNotePress} />}
        {hasFeature('missedCalls') && props.missedCallCount > 0 && (
          <SeniorButton
            icon="phone-missed"
            label={t('preview.missedCalls', { count: props.missedCallCount })}
            onPress={props.onMissedCallsPress}
          />
        )}
        {contacts.length > 0 ? (
          <SeniorContactGrid
            contacts={contacts}
            showsNames={hasFeature('contactNames')}
            onContactPress={props.onContactPress}
          />
        ) : (
          <Column align="center" justify="center" gap="sm" style={styles.emptyState}>
            <SeniorIcon name="people-outline" color="textMuted" size={48} />
            <SeniorText variant="body" color="textMuted">
              {t('preview.noContacts')}
            </SeniorText>
          </Column>
        )}
      </ScrollView>
      <Row style={[styles.footer, { gap: targetGap, paddingTop: targetGap }]}>
        {hasFeature('dialPad') && (
          <SeniorButton
            isIconOnly
            icon="dialpad"
            label={t('preview.dialPad')}
            onPress={props.onDialPadPress}
          />
        )}
        <Column grow>
          <EmergencyButton onPress={props.onEmergencyPress} />
        </Column>
      </Row>
    </Column>
  );
}

function BatteryLevel({ battery: { batteryPct, charging } }: { battery: Battery }) {
  const { t } = useTranslation();
  if (batteryPct === null) return null;
  const label = t(charging ? 'preview.batteryCharging' : 'preview.battery', { batteryPct });
  return (
    <Row accessible role="img" aria-label={label}>
      <SeniorText variant="badge" color="textMuted">{`${batteryPct}%`}</SeniorText>
      <SeniorIcon
        name={charging ? 'battery-charging-full' : 'battery-std'}
        color="textMuted"
        size={17}
      />
    </Row>
  );
}

function StickyNote({ text, onPress }: { text: string; onPress?: () => void }) {
  const { t } = useTranslation();
  const { colors, outline } = useSeniorTheme();
  return (
    <SeniorTouchable
      label={text}
      onPress={onPress}
      style={[styles.note, outline, { backgroundColor: colors.note }]}
    >
      <SeniorText color="onNote">{text}</SeniorText>
      <SeniorText variant="detail" color="onNote">
        {t('preview.noteHint')}
      </SeniorText>
    </SeniorTouchable>
  );
}

const styles = StyleSheet.create({
  statusBar: { minHeight: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  emptyState: { flexGrow: 1, padding: spacing.lg },
  note: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderBottomRightRadius: radius.sheet,
  },
  footer: { padding: spacing.md },
});
