import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { TabScreen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';
import { LanguageRow } from '../../../preferences/LanguageRow';
import { ThemeRow } from '../../../preferences/ThemeRow';
import { space } from '../../../theme/tokens';
import { HealthCard } from '../../alerts';
import { BackupRows } from '../../backup';
import { AutoImportRow } from '../components/AutoImportRow';
import { AlarmSoundRow, DefaultTimeRow } from '../components/ReminderRows';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TabScreen>
      <TopBar title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <HealthCard onPress={() => navigation.navigate('Health')} />

        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <ThemeRow />
        <LanguageRow />

        <SectionTitle>{t('settings.reminders')}</SectionTitle>
        <DefaultTimeRow />
        <AlarmSoundRow />

        <SectionTitle>{t('settings.data')}</SectionTitle>
        <AutoImportRow />
        <BackupRows />
        <Row
          icon="file-import-outline"
          title={t('import.fromFile')}
          description={t('import.fromFileHint')}
          onPress={() => navigation.navigate('FileImport')}
        />

        <SectionTitle>{t('appName')}</SectionTitle>
        <Row
          icon="information-outline"
          title={t('settings.about')}
          description={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
});
