// Jumps to any month of any year.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../../components/IconAction';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { MONTHS } from '../../../domain/days';
import { capitalised } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';

export function MonthSheet({ shown, onChoose, onClose }) {
  const { t, format } = useWording();
  const [year, setYear] = useState(shown.year);

  return (
    <Sheet title={t('calendar.jump')} onClose={onClose}>
      {(close) => (
        <>
          <View style={styles.years}>
            <IconAction
              icon="chevron-left"
              label={t('calendar.previousYear')}
              onPress={() => setYear(year - 1)}
            />
            <Text variant="titleLarge">{year}</Text>
            <IconAction
              icon="chevron-right"
              label={t('calendar.nextYear')}
              onPress={() => setYear(year + 1)}
            />
          </View>
          <View style={styles.months}>
            {MONTHS.map((month) => (
              <PillButton
                key={month}
                mode={year === shown.year && month === shown.month ? 'filled' : 'text'}
                label={capitalised(format.shortMonth(month))}
                accessibilityLabel={format.month(month)}
                style={styles.month}
                onPress={() => {
                  onChoose({ year, month });
                  close();
                }}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xl },
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, padding: space.lg },
  month: { width: '33.3%' },
});
