import { listStepIngredients, type Recipe, scaleIngredients } from '@calebasse/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { formatIngredientLine } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { ColorSchemeContext, radius, size } from '@/lib/theme';
import { DishPicture } from '../dish-art/DishPicture';
import { AdvanceBanner } from '../recipe/AdvanceBanner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TimerPanel } from './TimerPanel';

const useScreenWakeLock = (): void =>
  useEffect(() => {
    // Battery saving can refuse the lock; cooking goes on without it.
    const activation = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void activation.then((isActive) => (isActive ? deactivateKeepAwake() : undefined));
  }, []);

export const CookView = ({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactElement => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { dictionary } = useRestrictions();
  const [stepIndex, setStepIndex] = useState(0);
  const linesByStep = useMemo(
    () =>
      listStepIngredients(
        { ...recipe, ingredients: scaleIngredients(recipe, servings) },
        dictionary,
      ),
    [recipe, servings, dictionary],
  );
  useScreenWakeLock();

  const step = recipe.steps[stepIndex];
  const isLastStep = stepIndex >= recipe.steps.length - 1;
  const progress = t('cook.progress', { step: stepIndex + 1, total: recipe.steps.length });
  const amountLabels = new Set(
    linesByStep[stepIndex]?.map((line) => formatIngredientLine(line, i18n)),
  );

  const header = (
    <>
      <View style={[layout.row, layout.stack]}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <View style={layout.fill}>
          <Text variant="dish" role="heading" numberOfLines={2}>
            {localize(recipe.title)}
          </Text>
          <Text variant="caption" color="muted">
            {progress} · {t('common.people', { count: servings })}
          </Text>
        </View>
        <DishPicture dish={recipe} detail="thumb" style={styles.picture} />
      </View>
      <ProgressBar isSegmented label={progress} value={stepIndex + 1} total={recipe.steps.length} />
    </>
  );
  const footer = (
    <View style={layout.wrap}>
      <Button
        isLarge
        tone="quiet"
        label={t('cook.previous')}
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
        style={layout.grow}
      />
      <Button
        isLarge
        label={t(isLastStep ? 'cook.done' : 'cook.next')}
        onPress={isLastStep ? goBack : () => setStepIndex(stepIndex + 1)}
        style={styles.nextButton}
      />
    </View>
  );

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen header={header} footer={footer} contentId={stepIndex}>
        {stepIndex === 0 && <AdvanceBanner advance={recipe.advance} />}
        <Text variant="step" aria-live="polite">
          {step && localize(step.text)}
        </Text>
        <View style={layout.wrap}>
          {[...amountLabels].map((label) => (
            <Tag key={label} variant="body" label={label} />
          ))}
        </View>
        <TimerPanel recipe={recipe} stepIndex={stepIndex} />
      </Screen>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  picture: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.checkbox },
  nextButton: { flexGrow: 3 },
});
