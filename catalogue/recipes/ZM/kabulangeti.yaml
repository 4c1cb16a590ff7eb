title: {fr: Haricots kabulangeti, en: Kabulangeti beans}
aliases: [cilemba, chilemba]
summary:
  fr: Haricots mauves du Nord, laissés tout l’après-midi sur le brasero et servis le soir avec du riz.
  en: Purple beans from the north, left on the brazier all afternoon and served with rice in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 170
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
starch: {side: tz-wali-mweupe, dish: {fr: Haricots kabulangeti, en: Kabulangeti beans}, alternatives: [zm-nshima]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans dark_brown}
ingredients:
  - 250 g kidney_beans | à défaut de kabulangeti | in place of kabulangeti
  - 2 l water
  - 3 tbsp vegetable_oil
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 280 g rice for_starch
  - salt
steps:
  - fr: Sans les tremper, faites bouillir les haricots rouges à feu vif 15 min dans l’eau, puis 2 h à tout petit feu, jusqu’à ce qu’ils s’écrasent.
    en: Without soaking, boil the kidney beans hard in the water for 15 min, then very gently for 2 h, until they squash.
  - fr: Versez l’huile directement dans la marmite, avec les tomates, l’oignon et du sel. Laissez le jus devenir sirupeux, 28 min.
    en: Pour the oil straight into the pot, with the tomatoes, onion and salt. Let the liquid turn syrupy, 28 min.
  - fr: Pendant ce temps, cuisez le riz à couvert 18 min, dans une eau salée qui le dépasse d’une phalange.
    en: Meanwhile, cook the rice, covered, for 18 min, in salted water that stands a knuckle above it.
    for_starch: true
