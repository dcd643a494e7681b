// What an import would add and what it leaves out, for the owner to tick and confirm.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { List } from '../../../components/List';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { Hint, SectionTitle } from '../../../components/Section';
import { listFacts } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { ReminderList } from '../../events';
import { useImport } from '../hooks/useImport';
import { CandidateRow } from './CandidateRow';

function listItems(candidates, skipped, compareNames) {
  const newFirst = (a, b) => a.present - b.present || compareNames(a.event.title, b.event.title);
  return [
    ...[...candidates].sort(newFirst).map((candidate) => ({ kind: 'candidate', candidate })),
    ...(skipped.length > 0 ? [{ kind: 'skippedTitle' }] : []),
    ...skipped.map((entry) => ({ kind: 'skipped', ...entry })),
  ];
}

export function ImportPreview({ candidates, skipped, fromContacts = false }) {
  const { t, compareNames } = useWording();
  const items = useMemo(
    () => listItems(candidates, skipped, compareNames),
    [candidates, compareNames, skipped],
  );
  const available = useMemo(() => candidates.filter(({ present }) => !present), [candidates]);
  const [ticked, setTicked] = useState(
    () => new Set(available.filter(({ excluded }) => !excluded)),
  );
  const { reminders, setReminders, progress, start } = useImport(fromContacts);
  const allTicked = ticked.size === available.length;

  function toggle(candidate) {
    const next = new Set(ticked);
    if (!next.delete(candidate)) next.add(candidate);
    setTicked(next);
  }

  function renderItem({ item: { kind, candidate, line, label, cause } }) {
    if (kind === 'skippedTitle') return <SectionTitle>{t('import.skipped')}</SectionTitle>;
    if (kind === 'skipped') {
      return (
        <Row
          icon="alert-circle-outline"
          title={listFacts(line && t('import.line', { line }), label)}
          description={t(`skipCause.${cause}`)}
        />
      );
    }
    return (
      <CandidateRow
        candidate={candidate}
        ticked={ticked.has(candidate)}
        onToggle={() => toggle(candidate)}
      />
    );
  }

  const header = available.length > 0 && (
    <>
      <ReminderList reminders={reminders} onChange={setReminders} />
      {available.some(({ event }) => event.hasOwnReminders) && (
        <Hint>{t('import.ownReminders')}</Hint>
      )}
      {skipped.length > 0 && <Hint>{t('import.skippedCount', { count: skipped.length })}</Hint>}
      <View style={styles.selection}>
        <Hint>{t('import.selected', { selected: ticked.size, total: available.length })}</Hint>
        <PillButton
          mode="text"
          label={t(allTicked ? 'import.selectNone' : 'import.selectAll')}
          onPress={() => setTicked(new Set(allTicked ? [] : available))}
        />
      </View>
    </>
  );

  return (
    <>
      <List
        data={items}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={header || null}
      />
      <View style={styles.footer}>
        {progress !== null && (
          <View>
            <ProgressBar progress={progress} accessibilityLabel={t('import.progress')} />
          </View>
        )}
        <PillButton
          label={
            progress === null ? t('import.confirm', { count: ticked.size }) : t('import.progress')
          }
          disabled={ticked.size === 0 || progress !== null}
          onPress={() =>
            start(
              [...ticked],
              available.filter((candidate) => !ticked.has(candidate)),
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingRight: space.xs,
  },
  footer: { gap: space.md, padding: space.lg },
});
