import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useCallback, useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { limits } from '#contract/limits';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Choices';
import { Barcode, CodeDigits, CodePaper, QrCode } from '../../components/Codes';
import { Countdown } from '../../components/Progress';
import { Fact } from '../../components/Row';
import { Status } from '../../components/Status';
import { Text } from '../../components/Text';
import { codeColors, maxContentWidth, space } from '../../components/theme';
import { explain, useTexts } from '../../modules/texts';
import { useAppModules, useMemberModules } from '../../modules/wiring';
import { formatYen } from '../../utils/yen';
import { Page } from '../parts/Page';

export const PresentTab = observer(function PresentTab({ tabs }: { tabs: ReactElement }) {
  const { coupons: couponTexts, home, pay } = useTexts();
  const { coupons, member, payCode } = useMemberModules();
  useFocusEffect(
    useCallback(() => {
      payCode.setOpen(true);
      return () => payCode.setOpen(false);
    }, [payCode]),
  );
  // Switching coupons off is for one visit to the till.
  useEffect(() => () => payCode.setUsesCoupons(true), [payCode]);
  const mayHoldCoupons = coupons.heldValue > 0 || coupons.held.state === 'failed';
  return (
    <Page title={pay.title}>
      {tabs}
      <Code />
      <Card>
        <Fact label={home.balance} bold>
          {formatYen(member.me.wallet.balanceTotal)}
        </Fact>
        {coupons.heldValue > 0 && (
          <Fact label={couponTexts.title} bold>
            {formatYen(coupons.heldValue)}
          </Fact>
        )}
        {mayHoldCoupons && (
          <Checkbox
            label={pay.present.useCoupons}
            checked={payCode.usesCoupons}
            onChange={(uses) => payCode.setUsesCoupons(uses)}
          />
        )}
      </Card>
    </Page>
  );
});

const Code = observer(function Code() {
  const texts = useTexts();
  const { present } = texts.pay;
  const { connection } = useAppModules();
  const { attempt, payCode } = useMemberModules();
  const window = useWindowDimensions();
  const { token, problem } = payCode;

  if (!connection.isOnline) return <Status icon="wifi-off" tone="quiet" {...present.offline} />;
  if (attempt.current.state === 'checking') {
    return <Status icon="spinner" {...texts.home.unresolved} />;
  }
  if (problem) {
    const { title, body } = explain(problem, texts);
    const action = { label: texts.general.tryAgain, onPress: () => payCode.retry() };
    return (
      <Status
        announced
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        body={body}
        action={action}
      />
    );
  }

  const barWidth = Math.min(window.width, maxContentWidth);
  const qrWidth = window.height < 700 ? 180 : 220;
  return (
    <>
      {/* The paper keeps its size between two codes, so that nothing jumps under the scanner. */}
      <CodePaper minHeight={qrWidth + 124}>
        {token === null ? (
          <ActivityIndicator aria-label={present.making} size="large" color={codeColors.ink} />
        ) : (
          <>
            <Barcode value={token} label={present.barcode} width={barWidth} />
            <CodeDigits testID="pay-token" digits={token} width={barWidth} />
            <QrCode value={token} label={present.qr} width={qrWidth} />
          </>
        )}
      </CodePaper>
      <View style={styles.caption}>
        <TimeLeft />
        <Text bold centered>
          {present.show}
        </Text>
      </View>
    </>
  );
});

/** On its own, so that the passing seconds redraw nothing else. */
const TimeLeft = observer(function TimeLeft() {
  const { present } = useTexts().pay;
  const { token, secondsLeft } = useMemberModules().payCode;
  return (
    <Countdown
      label={token === null ? present.making : present.countdown(secondsLeft)}
      filled={token === null ? 0 : secondsLeft}
      count={limits.payTokenSeconds}
    />
  );
});

const styles = StyleSheet.create({ caption: { gap: space.s } });
