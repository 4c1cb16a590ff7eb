title: {fr: Difin misir alicha, en: Difin misir alicha}
aliases: [defen misir, misir alicha]
summary:
  fr: Lentilles entières en sauce douce à l’ail, que l’on cuisine en semaine pour ceux qui craignent le berbéré.
  en: Whole lentils in a mild garlic sauce, cooked on weekdays for those wary of berbere.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
goes_with: [et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Difin misir alicha, en: Difin misir alicha}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: beans khaki, toppings: [chilli green]}
ingredients:
  - 180 g lentils
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 5 clove garlic | pilé | crushed
  - 0.5 tsp turmeric
  - 1 pinch ajwain
  - 300 ml water
  - 2 sprig basil | à la place du besobela | in place of besobela
  - 6 injera for_starch
  - salt
steps:
  - fr: Précuisez les lentilles 20 min à grande eau et égouttez-les.
    en: Parboil the lentils in plenty of water for 20 min and drain them.
  - fr: Pendant ce temps, étuvez les oignons 10 min dans l’huile avec l’ail, le curcuma et l’ajowan frotté entre les doigts.
    en: Meanwhile, sweat the onions in the oil for 10 min with the garlic, turmeric and the ajwain, rubbed between your fingers.
  - fr: "Réunissez le tout avec l’eau, le basilic et du sel. Laissez frémir 12 min : les lentilles sont tendres mais entières."
    en: Combine the two with the water, basil and salt. Simmer for 12 min, until the lentils are tender but whole.
  - fr: Retirez les tiges de basilic.
    en: Remove the basil stalks.
  - fr: Partagez sur les injeras.
    en: Divide between the injera.
    for_starch: true
