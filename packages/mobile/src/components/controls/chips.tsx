import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../app-text';

interface ChipsProps<Value> {
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

export function Chips<Value extends string>({
  values,
  chosen,
  labelOf,
  onChoose,
}: ChipsProps<Value>): ReactElement {
  const row = useRef<ScrollView>(null);

  /** Keeps the chosen chip in sight, with a glimpse of its neighbours. */
  function reveal(value: Value): void {
    if (values.indexOf(value) > values.length / 2) row.current?.scrollToEnd();
    else row.current?.scrollTo({ x: 0 });
  }

  return (
    <ScrollView
      ref={row}
      onContentSizeChange={() => reveal(chosen)}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      <View role="tablist" className="flex-row gap-1.5 px-4">
        {values.map((value) => (
          <Pressable
            key={value}
            role="tab"
            aria-selected={value === chosen}
            onPress={() => {
              reveal(value);
              onChoose(value);
            }}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View
              className={`rounded-full px-3 py-2 ${value === chosen ? 'bg-heading' : 'bg-field'}`}
            >
              <AppText variant="tile" tone={value === chosen ? 'inverse' : 'secondary'}>
                {labelOf(value)}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
