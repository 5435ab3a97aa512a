import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { splitReading } from '@/services/content/readings';
import { hasJapaneseOptions } from '@/services/learning/answers';
import type { QuestionType } from '@/services/quiz/types';

interface OptionTextProps {
  questionType: QuestionType;
  text: string;
  testID?: string;
}

export function OptionText({ questionType, text, testID }: OptionTextProps): ReactNode {
  if (!hasJapaneseOptions(questionType)) {
    return (
      <AppText
        testID={testID}
        variant={questionType === 'meaning' ? 'headline' : 'subtitle'}
        centered
      >
        {text}
      </AppText>
    );
  }
  if (questionType === 'reading') {
    const { stem, okurigana } = splitReading(text);
    return (
      <JapaneseText testID={testID} font="bold" size={20} centered>
        {stem}
        <JapaneseText size={20} color="secondaryText">
          {okurigana}
        </JapaneseText>
      </JapaneseText>
    );
  }
  return (
    <JapaneseText testID={testID} font="textbook" size={32} centered>
      {text}
    </JapaneseText>
  );
}
