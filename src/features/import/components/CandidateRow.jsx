// A date on offer, ticked or not. One that is already an event is greyed out.
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { Row } from '../../../components/Row';
import { enteredDate, listFacts } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { EventAvatar } from '../../contact-link';

export function CandidateRow({ candidate: { event, photoUri, present }, ticked, onToggle }) {
  const wording = useWording();
  const { colors } = useTheme();
  const description = listFacts(
    wording.t(present ? 'import.present' : `type.${event.type}`),
    enteredDate(wording, event),
  );
  const box = ticked ? 'checkbox-marked' : 'checkbox-blank-outline';

  return (
    <View style={present && styles.greyedOut}>
      <Row
        avatar={<EventAvatar event={event} photoUri={photoUri} />}
        title={event.title}
        description={description}
        end={
          <Icon
            source={present ? 'check' : box}
            size={24}
            color={ticked ? colors.primary : colors.onSurfaceVariant}
          />
        }
        accessibilityRole="checkbox"
        accessibilityLabel={`${event.title}, ${description}`}
        aria-checked={ticked}
        disabled={present}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  greyedOut: { opacity: 0.6 },
});
