import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useAnnouncement } from './accessibility';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';
import { maxContentWidth, radius, space, useTheme } from './theme';

interface Flash {
  tone: 'brand' | 'danger';
  title: string;
  body?: string;
  action?: Action;
  /** With one, the message stays until it is closed: a refusal must not vanish half read. */
  closeLabel?: string;
}

let waitsToBeClosed = false;

export function showFlash(flash: Flash): void {
  waitsToBeClosed = flash.closeLabel !== undefined;
  showMessage({ ...flash, message: flash.title, autoHide: !waitsToBeClosed });
}

/** Closes a message that waits for it. A passing one keeps its few seconds. */
export function hideFlash(): void {
  if (waitsToBeClosed) hideMessage();
  waitsToBeClosed = false;
}

/** Mount once, after everything that a message should cover. */
export function FlashHost(): ReactElement {
  return <FlashMessage position="top" animated={false} duration={4000} MessageComponent={Card} />;
}

function Card({ message }: { message: Flash }): ReactElement {
  const { tone, title, body, action, closeLabel } = message;
  const { colors, isCramped } = useTheme();
  const { height } = useWindowDimensions();
  useAnnouncement([title, body].join(' '));
  const look = {
    maxHeight: height * 0.8,
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[tone],
  };
  return (
    <View style={[styles.frame, { pointerEvents: closeLabel === undefined ? 'none' : 'auto' }]}>
      <View style={[styles.card, look]}>
        <ScrollView tabIndex={0}>
          <View role="alert" style={styles.message}>
            {!isCramped && (
              <Icon name={tone === 'danger' ? 'alert-circle' : 'check-circle'} color={tone} />
            )}
            <View style={styles.words}>
              <Text bold color={tone} maxScale={1.6}>
                {title}
              </Text>
              {body !== undefined && <Text maxScale={1.6}>{body}</Text>}
            </View>
          </View>
        </ScrollView>
        {closeLabel !== undefined && (
          <View style={styles.actions}>
            <Button variant="plain" label={closeLabel} onPress={hideFlash} />
            {action && <Button variant="secondary" {...action} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center', padding: space.s },
  card: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderWidth: 2,
    borderRadius: radius.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  words: { flex: 1, gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.s,
  },
});
