import { observer } from 'mobx-react';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Store } from '#contract/entities';
import { Card } from '../../components/Card';
import { Chip, RadioList } from '../../components/Choices';
import { Badge } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Status } from '../../components/Status';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { space } from '../../components/theme';
import { StoreSearch } from '../../modules/stores';
import { useTexts } from '../../modules/texts';
import { useAppModules } from '../../modules/wiring';
import { ListView } from '../parts/ListView';
import { Page } from '../parts/Page';
import { useFresh } from '../parts/useFresh';
import type { RouteProps } from '../routes';

export const StoresScreen = observer(function StoresScreen({ route }: RouteProps<'Stores'>) {
  const { stores } = useTexts();
  const { session } = useAppModules();
  const offer = route.params;
  const [search] = useState(() => new StoreSearch(session.call, offer?.offerId));
  useFresh(search);
  const { category, area, takesMyCoupons = false } = search.filters;

  const header = (
    <>
      {offer && <Badge tone="coupon" icon="ticket-confirmation-outline" label={offer.offerTitle} />}
      <TextField
        label={stores.search}
        placeholder={stores.searchExample}
        value={search.text}
        onChange={(text) => search.type(text)}
        autoComplete="off"
        enterKeyHint="search"
      />
      <View style={styles.filters}>
        <Filter
          title={stores.category}
          anyLabel={stores.anyCategory}
          choices={search.choices.value?.categories}
          value={category}
          onChange={(chosen) => search.filterBy({ category: chosen })}
        />
        <Filter
          title={stores.area}
          anyLabel={stores.anyArea}
          choices={search.choices.value?.areas}
          value={area}
          onChange={(chosen) => search.filterBy({ area: chosen })}
        />
        {!offer && (
          <Chip
            role="checkbox"
            label={stores.takesMyCoupons}
            isOn={takesMyCoupons}
            onPress={() => search.filterBy({ takesMyCoupons: !takesMyCoupons })}
          />
        )}
      </View>
    </>
  );
  const empty = search.isNarrowed ? (
    <Status
      icon="store-search-outline"
      tone="quiet"
      {...stores.noMatch}
      action={{ label: stores.clear, onPress: () => search.clear() }}
    />
  ) : (
    <Status icon="storefront-outline" tone="quiet" {...stores.none} />
  );
  return (
    <Page title={stores.title} scrolls={false}>
      <ListView list={search.list} header={header} empty={empty} renderItem={renderStore} />
    </Page>
  );
});

interface FilterProps {
  title: string;
  anyLabel: string;
  choices?: string[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function Filter({ title, anyLabel, choices = [], value, onChange }: FilterProps): ReactElement {
  const { general } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  const options = [undefined, ...choices].map((choice) => ({
    value: choice,
    label: choice ?? anyLabel,
  }));
  return (
    <>
      <Chip
        label={value ?? title}
        isOn={value !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        visible={isOpen}
        title={title}
        closeLabel={general.close}
        onClose={() => setIsOpen(false)}
      >
        <RadioList
          label={title}
          options={options}
          value={value}
          onChange={(chosen) => {
            setIsOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

const renderStore = ({ item }: { item: Store }): ReactElement => <StoreCard store={item} />;

function StoreCard({ store }: { store: Store }): ReactElement {
  const { acceptance } = useTexts().stores;
  const isOwn = store.acceptance === 'own';
  return (
    <Card style={styles.store}>
      <Text role="heading" variant="heading">
        {store.name}
      </Text>
      <Text variant="caption" color="quiet">
        {[store.category, store.area, store.address].filter(Boolean).join(' · ')}
      </Text>
      <Badge
        label={acceptance[store.acceptance]}
        tone={isOwn ? 'brand' : 'quiet'}
        icon={isOwn ? 'sticker-check-outline' : 'qrcode'}
      />
      {store.note ? <Text>{store.note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  store: { gap: space.xs, marginBottom: space.s },
});
