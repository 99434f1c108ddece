import { observer } from 'mobx-react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WavePanel } from '../../components/WavePanel';
import { useTexts } from '../../modules/texts';
import { useAppModules, useMemberModules } from '../../modules/wiring';
import { formatShortDateTime } from '../../utils/dates';

export const BalancePanel = observer(function BalancePanel() {
  const { home, language } = useTexts();
  const { connection } = useAppModules();
  const { coupons, member } = useMemberModules();
  const { balanceTotal, pendingAmount } = member.me.wallet;
  return (
    <WavePanel>
      <Text color="onPanelQuiet" bold>
        {home.balance}
      </Text>
      <Amount testID="balance" yen={balanceTotal} size={56} color="onPanel" align="left" />
      {(!connection.isOnline || member.hasFailed) && member.known && (
        <Note
          icon="clock-outline"
          text={home.asOf(formatShortDateTime(member.known.asOfMs, language))}
        />
      )}
      {pendingAmount > 0 && <Note icon="timer-sand" text={home.pending(pendingAmount)} />}
      {coupons.heldValue > 0 && (
        <Note icon="ticket-confirmation-outline" text={home.coupons(coupons.heldValue)} />
      )}
    </WavePanel>
  );
});

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color="onPanelQuiet" />
      <Text color="onPanel" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
