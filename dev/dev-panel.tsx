import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { StoreSwitches } from '@/test/stand-ins/fake-purchase-service';

import { loadDemoData, wipeInstall } from './dev-actions';
import { devServices } from './dev-services';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button one of a group of options. */
  checked?: boolean;
}

function PanelButton({ label, onPress, checked }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.button, checked && styles.checked]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

interface OptionGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <>
      <Text style={styles.heading}>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <PanelButton
            key={option}
            label={option}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </>
  );
}

function setStoreSwitches(changes: Partial<StoreSwitches>): void {
  devServices.purchases.switches.setState(changes);
  devServices.purchases.emitTransactionUpdate();
}

export function DevPanel({
  runWithAppClosed,
}: {
  runWithAppClosed: (action: () => Promise<void>) => void;
}): ReactElement {
  const { purchases, reminders } = devServices;
  const store = useStore(purchases.switches);
  const { pending, permission } = useStore(reminders.state);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text style={styles.heading}>Install</Text>
      <View style={styles.row}>
        <PanelButton label="Load demo data" onPress={() => runWithAppClosed(loadDemoData)} />
        <PanelButton label="Wipe install" onPress={() => runWithAppClosed(wipeInstall)} />
      </View>
      <OptionGroup
        label="Price"
        options={['€14.99', '149 kr', '£12.99']}
        value={store.price}
        onChange={(price) => setStoreSwitches({ price })}
      />
      <OptionGroup
        label="Store connection"
        options={['online', 'offline', 'unresponsive']}
        value={store.connection}
        onChange={(connection) => setStoreSwitches({ connection })}
      />
      <OptionGroup
        label="Outcome of Buy"
        options={['success', 'cancel', 'pending']}
        value={store.buyOutcome}
        onChange={(buyOutcome) => setStoreSwitches({ buyOutcome })}
      />
      <OptionGroup
        label="Store account"
        options={['none', 'pending', 'owned', 'refunded']}
        value={store.purchase}
        onChange={(purchase) => setStoreSwitches({ purchase, isSignedIn: true })}
      />
      <PanelButton
        label="Owned, found only by Restore"
        onPress={() => setStoreSwitches({ purchase: 'owned', isSignedIn: false })}
      />
      <OptionGroup
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        value={permission}
        onChange={(value) => reminders.state.setState({ permission: value })}
      />
      <PanelButton label="Restart the app" onPress={() => runWithAppClosed(async () => {})} />
      <Text style={styles.heading}>
        Scheduled reminders ({pending.length}). Press one to open it.
      </Text>
      {pending.map(({ id, date, title, body, horseId }) => (
        <PanelButton
          key={id}
          label={`${date.toLocaleString('sv')}\n${title}\n${body}`}
          onPress={() => reminders.emitTap(horseId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#0F172A' },
  content: { gap: 6, paddingHorizontal: 20, paddingVertical: 32 },
  heading: { marginTop: 8, color: '#CBD5E1', fontSize: 12, fontWeight: '700' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: 8, paddingVertical: 8, borderRadius: 6, backgroundColor: '#334155' },
  checked: { backgroundColor: '#2563EB' },
  text: { color: '#FFFFFF', fontSize: 13 },
});
