title: {fr: Kinche, en: Kinche}
aliases: [qinche, kinchie]
summary:
  fr: Blé concassé cuit à l’eau et lustré de beurre épicé, un petit-déjeuner doux qui tient au corps.
  en: Cracked wheat boiled and glossed with spiced butter, a mild and sustaining breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
goes_with: [et-shai, et-buna]
art: {vessel: bowl, plating: crown, base: couscous beige, toppings: [butter]}
ingredients:
  - 250 g bulgur | gros | coarse
  - 700 ml water
  - 2.5 tbsp niter_kibbeh
  - salt
steps:
  - fr: Rincez le boulgour et jetez-le dans l’eau bouillante salée.
    en: Rinse the bulgur and tip it into the boiling salted water.
  - fr: "Couvrez et laissez gonfler 20 min à feu doux : les grains doivent être très tendres et le fond sec."
    en: Cover and let it swell over low heat for 20 min, until the grains are very soft and the pan is dry.
  - fr: Égrenez à la fourchette avec le niter kibbeh et servez bien chaud.
    en: Fork through the niter kibbeh and serve hot.
