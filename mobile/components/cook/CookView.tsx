import type { Recipe, SlotPosition } from '@calebasse/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useEffectEvent, useId, useState } from 'react';
import { View } from 'react-native';
import { type CookingSession, useCookingSession } from '@/lib/hooks/cook/use-cooking-session';
import { useReadAloud } from '@/lib/hooks/cook/use-read-aloud';
import { useDoubleTapGuard } from '@/lib/hooks/use-double-tap-guard';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { ColorSchemeContext } from '@/lib/theme';
import { AdvanceBanner } from '../recipe/AdvanceBanner';
import { LoadingScreen } from '../shell/LoadingScreen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { openCookMode } from './open-cook-mode';
import { StepAmounts } from './StepAmounts';
import { TimerPanel } from './TimerPanel';

interface CookViewProps {
  recipe: Recipe;
  /** The meal's or the household's. A session in progress keeps its own instead. */
  servings: number;
  /** Set on the recipe's stepper; it replaces the servings of a session in progress. */
  chosenServings?: number;
  position?: SlotPosition | null;
}

interface CookStepsProps extends CookViewProps {
  session: CookingSession;
}

const useScreenWakeLock = (): void => {
  // One dish's cook mode can open over another's, so each holds its own lock.
  const tag = useId();
  useEffect(() => {
    // Battery saving can refuse the lock; cooking goes on without it.
    const activation = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () =>
      void activation.then((isActive) => (isActive ? deactivateKeepAwake(tag) : undefined));
  }, [tag]);
};

const EMPTY_TEXT = { fr: '', en: '' };

const CookSteps = ({
  recipe,
  servings: defaultServings,
  chosenServings,
  position = null,
  session,
}: CookStepsProps): ReactElement => {
  const { t, localize } = useI18n();
  const { sessionId, progress, saveProgress, endSession } = session;
  const [servings, setServings] = useState(chosenServings ?? progress?.servings ?? defaultServings);
  const [stepIndex, setStepIndex] = useState(progress?.stepIndex ?? 0);
  const initialServings = chosenServings ?? defaultServings;
  const [isResumed, setIsResumed] = useState(stepIndex > 0 || servings !== initialServings);
  const stepText = recipe.steps[stepIndex]?.text ?? EMPTY_TEXT;
  const { isReading, toggleReading } = useReadAloud(stepText);
  const storeProgress = useEffectEvent(saveProgress);
  useEffect(() => storeProgress({ stepIndex, servings }), [stepIndex, servings]);
  const { recordTap, ignoreDoubleTap } = useDoubleTapGuard();
  const { weekStart } = useWeekIdentity();
  useScreenWakeLock();

  const goToStep = (index: number): void => {
    recordTap();
    setStepIndex(index);
    setIsResumed(false);
  };
  const handleRestart = (): void => {
    setServings(initialServings);
    goToStep(0);
  };
  const handleDone = (): void => {
    endSession();
    goBack();
  };

  const isLastStep = stepIndex >= recipe.steps.length - 1;
  const stepLabel = t('cook.progress', { step: stepIndex + 1, total: recipe.steps.length });

  const header = (
    <>
      <View style={[layout.row, layout.stack]}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <View style={layout.fill}>
          <Text variant="dish" role="heading" numberOfLines={2}>
            {localize(recipe.title)}
          </Text>
          <Text variant="caption" color="muted">
            {stepLabel} · {t('common.people', { count: servings })}
          </Text>
        </View>
        <IconButton
          tone={isReading ? 'selected' : 'secondary'}
          icon={isReading ? 'stop' : 'volume-high-outline'}
          label={t(isReading ? 'cook.stopReading' : 'cook.readAloud')}
          onPress={toggleReading}
        />
      </View>
      <ProgressBar
        isSegmented
        label={stepLabel}
        value={stepIndex + 1}
        total={recipe.steps.length}
      />
    </>
  );
  const footer = (
    <TimerPanel
      step={{ sessionId, recipeId: recipe.id, position, weekStart, title: recipe.title, stepIndex }}
      stepText={localize(stepText)}
      onOpenDish={(timer) =>
        timer.sessionId === sessionId ? goToStep(timer.stepIndex) : openCookMode(timer)
      }
    >
      <IconButton
        tone="quiet"
        icon="chevron-back"
        label={t('cook.previous')}
        disabled={stepIndex === 0}
        onPress={() => goToStep(stepIndex - 1)}
      />
      <Button
        isLarge
        label={t(isLastStep ? 'cook.done' : 'cook.next')}
        onPress={isLastStep ? ignoreDoubleTap(handleDone) : () => goToStep(stepIndex + 1)}
        style={layout.fill}
      />
    </TimerPanel>
  );

  return (
    <Screen header={header} footer={footer} contentId={stepIndex}>
      {isResumed && (
        <View style={layout.spread}>
          <Text color="muted">{t('cook.resumed')}</Text>
          <Button tone="link" label={t('cook.restart')} onPress={handleRestart} />
        </View>
      )}
      {stepIndex === 0 && <AdvanceBanner advance={recipe.advance} />}
      <View tabIndex={0}>
        <Text variant="step" aria-live="polite">
          {localize(stepText)}
        </Text>
      </View>
      <StepAmounts recipe={recipe} servings={servings} stepIndex={stepIndex} />
    </Screen>
  );
};

export const CookView = (props: CookViewProps): ReactElement => {
  const session = useCookingSession(props.recipe);
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {session.isRestored ? (
        <CookSteps key={session.sessionId} session={session} {...props} />
      ) : (
        <LoadingScreen />
      )}
    </ColorSchemeContext>
  );
};
