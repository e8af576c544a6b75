import { useState } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CATEGORY_LABELS } from '../../../libs/common/constants';
import { PRAYERS } from '../../../libs/common/content';
import type { Prayer, PrayerCategory } from '../../../libs/common/types';
import {
  EmptyState,
  Glyph,
  RowGroupItem,
  Screen,
  ScreenTitle,
  SegmentPicker,
} from '../../../libs/components';
import { isBlankQuery, searchPrayers } from '../../../libs/core/search';
import { PrayerRow } from './PrayerRow';
import { SearchField } from './SearchField';
import { styles } from './PrayersScreen.styles';

export function PrayersScreen() {
  const insets = useSafeAreaInsets();
  const [category, setCategory] = useState<PrayerCategory>('essential');
  const [query, setQuery] = useState('');
  const isSearching = !isBlankQuery(query);
  const prayers = isSearching
    ? searchPrayers(query)
    : PRAYERS.filter(prayer => prayer.category === category);

  const renderItem = ({ item, index }: ListRenderItemInfo<Prayer>) => (
    <RowGroupItem isFirst={index === 0} isLast={index === prayers.length - 1}>
      <PrayerRow prayer={item} showsCategory={isSearching} />
    </RowGroupItem>
  );

  return (
    <Screen hasTabBar>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.container}
      >
        <FlatList
          data={prayers}
          renderItem={renderItem}
          initialNumToRender={12}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <ScreenTitle title="Prayers" />
              <SearchField value={query} onChangeText={setQuery} />
              {!isSearching && (
                <SegmentPicker
                  label="Category"
                  optionLabels={CATEGORY_LABELS}
                  value={category}
                  onValueChange={setCategory}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              illustration={<Glyph name="search" size={36} color="gold" />}
              title="No prayers found"
              message="Try fewer words, the Latin name, or the words it begins with."
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
