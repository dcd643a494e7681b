// First launch: a welcome, then one question a step. Every answer leads on to Upcoming.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Message } from '../../../components/Message';
import { Screen } from '../../../components/Screen';
import { useAttempt } from '../../../hooks/useAttempt';
import { useSetting } from '../../../preferences/useSetting';
import { askForNotifications, fixProblem, selectRelevantProblems } from '../../alerts';
import { WelcomeStep } from '../components/WelcomeStep';

const STEPS = ['welcome', 'notifications', 'hibernation', 'import'];

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const problems = useSelector(selectRelevantProblems);
  const [, setOnboarded] = useSetting('onboarded');
  const [step, setStep] = useState('welcome');

  // A permission that this phone already gives, or does not have, is not asked for.
  function advance() {
    const later = STEPS.slice(STEPS.indexOf(step) + 1);
    setStep(later.find((next) => problems.includes(next)) ?? 'import');
  }

  const ask = (request) => attempt(dispatch(request)).then(advance);

  async function finish(...screensOnTop) {
    await setOnboarded(true);
    navigation.reset({ routes: ['Tabs', ...screensOnTop].map((name) => ({ name })) });
  }

  const question = {
    notifications: {
      icon: 'bell-badge-outline',
      yes: t('onboarding.allowNotifications'),
      accept: () => ask(askForNotifications()),
      decline: advance,
    },
    hibernation: {
      icon: 'calendar-check-outline',
      yes: t('common.openSettings'),
      accept: () => ask(fixProblem('hibernation')),
      decline: advance,
    },
    import: {
      icon: 'cake-variant-outline',
      yes: t('import.fromContacts'),
      accept: () => finish('ContactImport'),
      decline: () => finish(),
    },
  }[step];

  return (
    <Screen>
      {question ? (
        <Message
          key={step}
          icon={question.icon}
          title={t(`onboarding.${step}Title`)}
          body={t(`onboarding.${step}Body`)}
          actions={[
            { label: question.yes, onPress: question.accept },
            { label: t('common.notNow'), onPress: question.decline },
          ]}
        />
      ) : (
        <WelcomeStep onContinue={advance} />
      )}
    </Screen>
  );
}
