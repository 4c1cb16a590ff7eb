title: {fr: Dinawa et bogobe, en: Dinawa with bogobe}
summary:
  fr: Les petits haricots tswana de la dernière récolte, mijotés en sauce pour le sorgho.
  en: Little Tswana beans from the last harvest, stewed as a relish for sorghum.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: bw-bogobe, dish: {fr: Dinawa, en: Dinawa}, alternatives: [za-stywe-pap, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: mash brown, sauce: beans tan}
ingredients:
  - 280 g black_eyed_peas
  - 1.2 l water
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 2 tbsp vegetable_oil
  - 300 g sorghum_flour for_starch
  - salt
steps:
  - fr: Débarrassez le niébé de ses cailloux et cuisez-le dans l’eau, 10 min à feu vif puis 45 min à feu doux.
    en: Pick the stones out of the black-eyed beans and cook them in the water, 10 min on high heat and then 45 min on low.
  - fr: Ajoutez l’oignon, la tomate, l’huile et du sel à même la marmite, et laissez le jus devenir sirupeux, 18 min.
    en: Add the onion, tomato, oil and salt straight to the pot, and let the liquor turn syrupy, 18 min.
  - fr: Pendant ce temps, fouettez la farine de sorgho dans deux fois son volume d’eau bouillante et donnez à ce bogobe 20 min de petit feu.
    en: Meanwhile, whisk the sorghum flour into twice its volume of boiling water and give this bogobe 20 min on a low flame.
    for_starch: true
