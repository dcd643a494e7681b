// The libraries in the app. `npm run licences` writes the list.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from '../../../../assets/licences.json';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Hint } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { TopBar } from '../../../components/TopBar';

export function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  return (
    <Screen>
      <TopBar title={t('about.licences')} onBack={navigation.goBack} />
      <List
        data={licences.libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <Row title={item.name} description={item.licence} onPress={() => setOpened(item)} />
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          {() => (
            <Hint>{opened.paragraphs.map((index) => licences.paragraphs[index]).join('\n\n')}</Hint>
          )}
        </Sheet>
      )}
    </Screen>
  );
}
