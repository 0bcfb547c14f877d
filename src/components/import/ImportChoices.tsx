import { router } from 'expo-router';

import {
  type Answer,
  type ImportQuestion,
  listOpenQuestions,
  QUESTION_OPTIONS,
} from '@/lib/import/questions';
import { type ImportSetup, listColumns } from '@/lib/import/setup';
import { setImportSetup } from '@/state/import';

import { playSelectionHaptic } from '../haptics';
import { ListRow } from '../ListRow';
import { showMenu } from '../overlays/prompts';
import { RowGroup } from '../RowGroup';
import { ANSWER_LABELS, describeAnswer, QUESTION_TITLES } from './question-texts';
import { QuestionCard } from './QuestionCard';

interface ImportChoicesProps {
  setup: ImportSetup;
  questions: ImportQuestion[];
}

/** How the file is read: its columns, the answers so far, and the next open question. */
export function ImportChoices({ setup, questions }: ImportChoicesProps) {
  const [openQuestion] = listOpenQuestions(questions);
  const columns = listColumns(setup);
  const unusedHeaders = columns.filter((column) => !column.fieldId).map((column) => column.header);

  function saveAnswer({ id }: ImportQuestion, answer: Answer) {
    playSelectionHaptic();
    setImportSetup({ ...setup, answers: { ...setup.answers, [id]: answer } });
  }

  async function changeAnswer(question: ImportQuestion) {
    const answer = await showMenu<Answer | null>({
      title: QUESTION_TITLES[question.id],
      options: QUESTION_OPTIONS[question.id].map((value) => ({
        value,
        label: ANSWER_LABELS[value],
        description: describeAnswer(question, value),
      })),
      selectedValue: question.answer,
    });
    if (answer) saveAnswer(question, answer);
  }
  return (
    <>
      {openQuestion && (
        <QuestionCard question={openQuestion} onAnswer={(answer) => saveAnswer(openQuestion, answer)} />
      )}
      <RowGroup>
        <ListRow
          icon="columns"
          iconColor="person"
          title={`${columns.length - unusedHeaders.length} of ${columns.length} columns matched`}
          subtitle={
            unusedHeaders.length > 0 ? `Left out: ${unusedHeaders.join(', ')}` : 'Check or change them'
          }
          onPress={() => router.push('/import/columns')}
        />
        {questions.map(
          (question) =>
            question.answer && (
              <ListRow
                key={question.id}
                icon="help-circle"
                iconColor="date"
                title={QUESTION_TITLES[question.id]}
                subtitle={ANSWER_LABELS[question.answer]}
                onPress={() => changeAnswer(question)}
              />
            ),
        )}
      </RowGroup>
    </>
  );
}
