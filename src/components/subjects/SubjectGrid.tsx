import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';

import { SubjectDrawing } from './SubjectDrawing';

/** Below this width, at a font scale of 1, "Optimization" does not fit a third of a row. */
const MIN_THREE_COLUMN_WIDTH = 350;

export function SubjectGrid(): ReactNode {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const widthClass = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? 'w-[33.3%]' : 'w-1/2';
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {catalog.subjects.map((subject) => (
        <View key={subject.id} className={`grow p-[5px] ${widthClass}`}>
          <Pressable
            role="button"
            onPress={() => navigation.navigate('TopicList', { subjectId: subject.id })}
            className="min-h-[122px] grow items-center gap-2 rounded-tile bg-fill px-1.5 pb-3 pt-4 active:opacity-70"
          >
            <SubjectDrawing subjectId={subject.id} />
            <AppText variant="captionLabel" className="text-center">
              {subject.title}
            </AppText>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
