import { StyleSheet, View } from 'react-native';

import { type Answer, type ImportQuestion, QUESTION_OPTIONS } from '@/lib/import/questions';
import { useSetting } from '@/state/settings';
import { getTint, spacing } from '@/theme';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ANSWER_LABELS, describeAnswer, describeQuestionSource, QUESTION_TITLES } from './question-texts';

interface QuestionCardProps {
  question: ImportQuestion;
  onAnswer: (answer: Answer) => void;
}

/** A question that has to be answered before the import. */
export function QuestionCard({ question, onAnswer }: QuestionCardProps) {
  const isPrivacyModeOn = useSetting('isPrivacyModeOn');
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" color="date" role="heading">
        {QUESTION_TITLES[question.id]}
      </Text>
      <Text variant="caption" style={styles.source}>
        {describeQuestionSource(question, isPrivacyModeOn)}
      </Text>
      {QUESTION_OPTIONS[question.id].map((answer) => (
        <View key={answer}>
          <Divider />
          <ListRow
            title={ANSWER_LABELS[answer]}
            subtitle={describeAnswer(question, answer)}
            leading={<Icon name="circle" color="date" size={22} />}
            hasChevron={false}
            onPress={() => onAnswer(answer)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: getTint('date').borderColor, gap: 0, paddingBottom: spacing.xs },
  source: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
