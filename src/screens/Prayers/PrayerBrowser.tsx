import { useState } from 'react';
import { CATEGORY_LABELS } from '../../../libs/common/constants';
import { PRAYERS } from '../../../libs/common/content';
import type { PrayerCategory } from '../../../libs/common/types';
import {
  EmptyState,
  Glyph,
  RowGroup,
  SegmentPicker,
} from '../../../libs/components';
import { isBlankQuery, searchPrayers } from '../../../libs/core/search';
import { PrayerRow } from './PrayerRow';
import { SearchField } from './SearchField';

export function PrayerBrowser() {
  const [category, setCategory] = useState<PrayerCategory>('essential');
  const [query, setQuery] = useState('');
  const isSearching = !isBlankQuery(query);
  const prayers = isSearching
    ? searchPrayers(query)
    : PRAYERS.filter(prayer => prayer.category === category);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      {!isSearching && (
        <SegmentPicker
          label="Category"
          optionLabels={CATEGORY_LABELS}
          value={category}
          onValueChange={setCategory}
        />
      )}
      {prayers.length > 0 ? (
        <RowGroup>
          {prayers.map((prayer, index) => (
            // Keyed by index, so that a keystroke updates rows instead of remounting them.
            <PrayerRow
              key={index}
              prayer={prayer}
              showsCategory={isSearching}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          illustration={<Glyph name="search" size={36} color="gold" />}
          title="No prayers found"
          message="Try fewer words, the Latin name, or the words it begins with."
        />
      )}
    </>
  );
}
