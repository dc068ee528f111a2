import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parseCalendarDate } from '../../domain/calendarDate';
import { DATE_ORDERS, type DateOrder } from '../../domain/patientImport/dateCell';
import type { DateQuestion } from '../../domain/patientImport/dateColumn';
import { CardGroup } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

const ORDER_LABELS: Record<DateOrder, string> = { 'day-first': 'Day first', 'month-first': 'Month first' };

interface DateOrderCardProps {
  question: DateQuestion;
  order: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderCard({ question, order, onChange }: DateOrderCardProps): ReactNode {
  const formatter = useFormatter();
  const title = `Which date is ${question.text}?`;
  return (
    <View role="radiogroup" aria-label={title}>
      <CardGroup>
        <ListRow isEmphasized title={title} subtitle="The dates in this file can be read both ways." />
        {DATE_ORDERS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === order}
            leading={
              option === order ? <Icon glyph={CircleCheck} color="primary" /> : <Icon glyph={Circle} />
            }
            title={formatter.formatDate(parseCalendarDate(question.readings[option]), 'long')}
            value={ORDER_LABELS[option]}
            trailing={null}
            onPress={() => onChange(option)}
          />
        ))}
      </CardGroup>
    </View>
  );
}
